import { toSubmittedAnswers } from '@orada/domain';
import { act, screen } from '@testing-library/react-native';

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
import { getFormWork, openForm, restartOnForm } from '../../../../tests/support/form/openForm';

const CLEAN = buildQuestion({ id: 'clean', type: 'yes_no' });
const NOTES = buildQuestion({ id: 'notes', type: 'text' });
const WEIGHT = buildQuestion({ id: 'weight', type: 'number' });

describe('autosave', () => {
  test('text survives a kill although its field was never left', async () => {
    const app = await openForm([[NOTES]]);
    await typeAnswer('notes', 'Raf boş');
    await restartOnForm(app);
    expect(getField('notes')).toHaveDisplayValue('Raf boş');
  });

  test('the form reopens on the section that was open at the kill', async () => {
    const questionIds = ['first', 'second', 'third', 'fourth', 'fifth'];
    const app = await openForm(questionIds.map((id) => [buildQuestion({ id, type: 'yes_no' })]));
    await pickSection('Part 3');
    await restartOnForm(app);
    expect(screen.getByText('Section 3 of 5')).toBeOnTheScreen();
  });

  test('an invalid number and a later answer both survive a kill', async () => {
    const app = await openForm([[WEIGHT, CLEAN]]);
    await typeAnswer('weight', '-');
    await chooseOption('clean', 'Yes');
    await restartOnForm(app);
    expect(getField('weight')).toHaveDisplayValue('-');
    expect(getQuestion('clean').getByRole('radio', { name: 'Yes' })).toBeChecked();
  });

  test('an invalid number blocks Submit check', async () => {
    const app = await openForm([[WEIGHT, CLEAN]], { answers: { weight: '-', clean: true } });
    await pressButton('Check and submit');
    expect(screen.getByText('1 question to finish')).toBeOnTheScreen();
    expect(app.navigationRef.getCurrentRoute().name).toBe('FormFill');
  });

  test('a decimal comma stays valid after a visit to the next section', async () => {
    const app = await openForm([[WEIGHT], [CLEAN]]);
    await typeAnswer('weight', '2,5');
    await pressButton('Next: Part 2');
    await pressButton('Back');
    await leaveField('weight');
    const { template, answers } = getFormWork(app);
    expect(getField('weight')).toHaveDisplayValue('2,5');
    expect(screen.queryByText(/Enter a number/)).not.toBeOnTheScreen();
    expect(toSubmittedAnswers(template, answers, 'en')).toEqual({ weight: 2.5 });
  });

  test.each(['0', 'constructor', 'root', 'shelf-1'])('the question id %s works', async (id) => {
    const app = await openForm([[buildQuestion({ id, type: 'text' })]]);
    expect(getField(id)).toHaveDisplayValue('');
    await typeAnswer(id, 'Dust');
    await restartOnForm(app);
    expect(getField(id)).toHaveDisplayValue('Dust');
  });

  test('the indicator says Saved only after the write', async () => {
    const app = await openForm([[NOTES]]);
    const finishWrite = app.adapters.storage.faults.stallCalls('setItem', /drafts/);
    await typeAnswer('notes', 'Dust');
    await app.advanceTime(2_000);
    expect(screen.getByText('Saving')).toBeOnTheScreen();
    finishWrite();
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function typeOnFullDisk() {
    const app = await openForm([[NOTES]], { answers: { notes: 'Dust' } });
    app.adapters.storage.capacityBytes = 0;
    await typeAnswer('notes', 'Dust and crumbs');
    await app.advanceTime(2_000);
    return app;
  }

  test('replaces Saved with an error', async () => {
    await typeOnFullDisk();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('removes the offline promise that everything is saved', async () => {
    const app = await typeOnFullDisk();
    await act(async () => app.adapters.network.setOnline(false));
    expect(screen.getByText('Offline.')).toBeOnTheScreen();
  });

  test('leaves the previous draft readable', async () => {
    await restartOnForm(await typeOnFullDisk());
    expect(getField('notes')).toHaveDisplayValue('Dust');
  });

  test('Retry saves the change once there is space', async () => {
    const app = await typeOnFullDisk();
    app.adapters.storage.capacityBytes = Infinity;
    await pressButton('Retry');
    await restartOnForm(app);
    expect(getField('notes')).toHaveDisplayValue('Dust and crumbs');
  });
});

describe('an unavailable form', () => {
  test('a template that was never downloaded asks for a connection', async () => {
    await openForm([[NOTES]], {
      isTemplateStored: false,
      prepareAdapters: ({ network }) => network.setOnline(false),
    });
    expect(screen.getByText('The form is not on this phone yet')).toBeOnTheScreen();
  });

  test('Retry opens a draft whose first read failed', async () => {
    const app = await openForm([[NOTES]], {
      answers: { notes: 'Dust' },
      prepareAdapters: ({ storage }) => storage.faults.failCalls('getItem', /drafts/),
    });
    app.adapters.storage.faults.clearFaults();
    await pressButton('Retry');
    expect(getField('notes')).toHaveDisplayValue('Dust');
  });

  test('a damaged draft is replaced after a confirmation', async () => {
    await openForm([[NOTES]], {
      answers: { notes: 'Dust' },
      prepareAdapters: async ({ storage }) => {
        const draftKey = (await storage.getAllKeys()).find((key) => key.includes('/drafts/'));
        await storage.setItem(draftKey, '{"answ');
      },
    });
    await pressButton('Start again');
    await pressButton('Delete');
    expect(getField('notes')).toHaveDisplayValue('');
  });
});
