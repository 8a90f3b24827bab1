import { LIMITS } from '@orada/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildQuestion } from '../../../../../dev/seed/builders';
import { renderWithServices } from '../../../../../tests/support/phone/renderWithServices';
import { createMemoryDraft } from '../../../store/openDraft';
import { QuestionInput } from './QuestionInput';

const OPTIONS = ['Milk', 'Cheese', 'Yoghurt'];

async function renderInput(type, value = undefined) {
  const onChange = jest.fn();
  const draft = { ...createMemoryDraft(jest.fn()), capturePhotos: jest.fn() };
  const question = buildQuestion({ id: 'stock', type, options: OPTIONS });
  await renderWithServices(
    <QuestionInput
      question={question}
      draft={draft}
      value={value}
      onChange={onChange}
      onBlur={jest.fn()}
    />,
  );
  return { onChange, draft };
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

describe('yes or no', () => {
  test('reports No as false', async () => {
    const { onChange } = await renderInput('yes_no');
    pressControl('radio', 'No');
    expect(onChange).toHaveBeenCalledWith(false);
  });

  test('shows false as No', async () => {
    await renderInput('yes_no', false);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('No');
  });

  test('selects neither option without an answer', async () => {
    await renderInput('yes_no');
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
  });
});

describe('single choice', () => {
  test('replaces the answer with the text of the pressed option', async () => {
    const { onChange } = await renderInput('single_choice', 'Milk');
    pressControl('radio', 'Cheese');
    expect(onChange).toHaveBeenCalledWith('Cheese');
  });

  test('shows the answer as the selected option', async () => {
    await renderInput('single_choice', 'Milk');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Milk');
  });
});

describe('multi choice', () => {
  test('adds an option in the order of the template', async () => {
    const { onChange } = await renderInput('multi_choice', ['Yoghurt']);
    pressControl('checkbox', 'Milk');
    expect(onChange).toHaveBeenCalledWith(['Milk', 'Yoghurt']);
  });

  test('removes a selected option', async () => {
    const { onChange } = await renderInput('multi_choice', ['Milk', 'Yoghurt']);
    pressControl('checkbox', 'Milk');
    expect(onChange).toHaveBeenCalledWith(['Yoghurt']);
  });
});

describe('rating', () => {
  test('reports the pressed value as a number', async () => {
    const { onChange } = await renderInput('rating');
    pressControl('radio', '4 of 5');
    expect(onChange).toHaveBeenCalledWith(4);
  });
});

describe('number', () => {
  test('reports the text as typed', async () => {
    const { onChange } = await renderInput('number');
    fireEvent.changeText(screen.getByLabelText('stock'), '12,');
    expect(onChange).toHaveBeenCalledWith('12,');
  });

  test.each([
    ['18', '-18'],
    ['-18', '18'],
    ['+18', '-18'],
    [undefined, '-'],
  ])('the sign control changes %j to %j', async (value, expectedValue) => {
    const { onChange } = await renderInput('number', value);
    pressControl('button', 'Switch between plus and minus');
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('text', () => {
  test('reports the text as typed', async () => {
    const { onChange } = await renderInput('text');
    fireEvent.changeText(screen.getByLabelText('stock'), 'Raf boş ');
    expect(onChange).toHaveBeenCalledWith('Raf boş ');
  });

  test('names the limit when the text reaches it', async () => {
    await renderInput('text', 'a'.repeat(LIMITS.textAnswerLength));
    expect(screen.getByText('An answer can have up to 4000 characters.')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test.each([
    ['Camera', 'camera'],
    ['Library', 'library'],
  ])('the %s tile opens its picker for the question', async (name, source) => {
    const { draft } = await renderInput('photo');
    pressControl('button', name);
    expect(draft.capturePhotos).toHaveBeenCalledWith('stock', source);
  });
});
