import { screen } from '@testing-library/react-native';

import { buildQuestion, buildTemplate } from '../../../../dev/seed/builders';
import { chooseOption } from '../../../../tests/support/form/formActions';
import { renderWithServices } from '../../../../tests/support/phone/renderWithServices';
import { FormPreview } from './FormPreview';

function renderPreview() {
  const questions = [
    buildQuestion({ id: 'clean', type: 'yes_no' }),
    buildQuestion({
      id: 'reason',
      type: 'text',
      visibleIf: { questionId: 'clean', equals: false },
    }),
  ];
  const template = buildTemplate({ sections: [{ title: 'Shelves', questions }] });
  return renderWithServices(<FormPreview template={template} onClose={jest.fn()} />);
}

test('shows a conditional question as the real form does', async () => {
  await renderPreview();
  await chooseOption('clean', 'No');
  expect(screen.getByText('reason')).toBeOnTheScreen();
});

test('writes no answer to storage', async () => {
  const { storage } = (await renderPreview()).adapters;
  const initialByteCount = storage.writtenByteCount;
  await chooseOption('clean', 'No');
  expect(storage.writtenByteCount).toBe(initialByteCount);
});
