import { screen } from '@testing-library/react-native';

import { buildQuestion } from '../../../../dev/seed/builders';
import {
  chooseOption,
  getField,
  getQuestion,
  leaveField,
  pickSection,
  pressButton,
  typeAnswer,
} from '../../../../tests/support/form/formActions';
import { getFormWork, navigateToForm, openForm } from '../../../../tests/support/form/openForm';

const CLEAN = buildQuestion({ id: 'clean', type: 'yes_no' });
const REASON = buildQuestion({
  id: 'reason',
  type: 'text',
  visibleIf: { questionId: 'clean', equals: false },
});
const WEIGHT = buildQuestion({ id: 'weight', type: 'number' });
const SCORE = buildQuestion({ id: 'score', type: 'rating', required: false });
const NUMBER_ERROR = 'Enter a number, such as 12 or 2.5.';

describe('answers', () => {
  test('a conditional question disappears when its condition fails', async () => {
    await openForm([[CLEAN, REASON]], { answers: { clean: false } });
    expect(screen.getByText('reason')).toBeOnTheScreen();
    await chooseOption('clean', 'Yes');
    expect(screen.queryByText('reason')).not.toBeOnTheScreen();
  });

  test('a conditional question reappears with its answer', async () => {
    await openForm([[CLEAN, REASON]], { answers: { clean: false } });
    await typeAnswer('reason', 'Dust');
    await chooseOption('clean', 'Yes');
    await chooseOption('clean', 'No');
    expect(getField('reason')).toHaveDisplayValue('Dust');
  });

  test('Clear removes an optional answer', async () => {
    const app = await openForm([[SCORE]], { answers: { score: 4 } });
    await pressButton('Clear the answer: score');
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
    expect(getFormWork(app).answers).toEqual({});
  });
});

describe('errors', () => {
  test('a half-typed number shows its error only after the field is left', async () => {
    await openForm([[WEIGHT]]);
    await typeAnswer('weight', '-');
    expect(screen.queryByText(NUMBER_ERROR)).not.toBeOnTheScreen();
    await leaveField('weight');
    expect(screen.getByText(NUMBER_ERROR)).toBeOnTheScreen();
  });

  test('an error disappears with the keystroke that fixes it', async () => {
    await openForm([[WEIGHT]], { answers: { weight: '-' } });
    await leaveField('weight');
    await typeAnswer('weight', '-4');
    expect(screen.queryByText(NUMBER_ERROR)).not.toBeOnTheScreen();
  });

  test('Next shows the errors of an incomplete section', async () => {
    await openForm([[CLEAN], [WEIGHT]]);
    await pressButton('Next: Part 2');
    expect(getQuestion('clean').getByText('Choose an answer.')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  test('an incomplete section can be skipped', async () => {
    await openForm([[CLEAN], [WEIGHT]]);
    await pressButton('Next: Part 2');
    await pressButton('Skip for now');
    expect(screen.getByText('Section 2 of 2')).toBeOnTheScreen();
  });

  test('Next passes over a section whose questions are all hidden', async () => {
    await openForm([[CLEAN], [REASON], [WEIGHT]], { answers: { clean: true } });
    await pressButton('Next: Part 3');
    expect(screen.getByText('Section 3 of 3')).toBeOnTheScreen();
  });

  test('the picker counts the visible questions of a section', async () => {
    await openForm([[CLEAN, REASON, WEIGHT, SCORE]], { answers: { clean: true } });
    await pressButton('Part 1, choose another section');
    expect(screen.getByText('1 of 3 answered · 1 left')).toBeOnTheScreen();
  });

  test('the questionId parameter opens the section of that question', async () => {
    const app = await openForm([[CLEAN], [SCORE], [WEIGHT]]);
    await navigateToForm(app, 'weight');
    expect(screen.getByText('Section 3 of 3')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('a complete form leads to Submit check', async () => {
    const app = await openForm([[CLEAN, SCORE]], { answers: { clean: false } });
    await pressButton('Check and submit');
    expect(app.navigationRef.getCurrentRoute().name).toBe('SubmitCheck');
  });

  test('an incomplete form lists what is missing in every section', async () => {
    await openForm([[CLEAN], [WEIGHT], [SCORE]]);
    await pickSection('Part 3');
    await pressButton('Check and submit');
    expect(screen.getByText('2 questions to finish')).toBeOnTheScreen();
  });

  test('an item of that list opens its question, with the error', async () => {
    await openForm([[CLEAN], [WEIGHT], [SCORE]]);
    await pickSection('Part 3');
    await pressButton('Check and submit');
    await pressButton('weight');
    expect(getQuestion('weight').getByText(NUMBER_ERROR)).toBeOnTheScreen();
  });

  test('fixing the last missing answer offers Submit check from that section', async () => {
    const app = await openForm([[CLEAN], [SCORE]]);
    await pickSection('Part 2');
    await pressButton('Check and submit');
    await pressButton('clean');
    await chooseOption('clean', 'Yes');
    await pressButton('Check and submit');
    expect(app.navigationRef.getCurrentRoute().name).toBe('SubmitCheck');
  });
});
