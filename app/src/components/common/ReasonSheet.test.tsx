import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderWithServices } from '../../../../tests/support/phone/renderWithServices';
import { ReasonSheet } from './ReasonSheet';

const NOTE = 'The receipt is unreadable.';

let onClose;

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeNote() {
  fireEvent.changeText(screen.getByLabelText('Note'), NOTE);
}

beforeEach(async () => {
  onClose = jest.fn();
  await renderWithServices(
    <ReasonSheet
      title="Return the form"
      fieldLabel="Note"
      confirmLabel="Return"
      mutation={{ isPending: false, error: null }}
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );
});

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['the close button', () => pressButton('Close')],
  [
    'the backdrop',
    () => fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true })),
  ],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('%s', (_, requestClose) => {
  test('closes a sheet without text', () => {
    requestClose();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before it discards text', () => {
    typeNote();
    requestClose();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('after Cancel with text', () => {
  beforeEach(() => {
    typeNote();
    pressButton('Cancel');
  });

  test('Keep editing returns to the text and its action', () => {
    pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
    expect(screen.getByRole('button', { name: 'Return' })).toBeEnabled();
  });

  test('Discard closes the sheet', () => {
    pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
