import { MINUTE_MS } from '@orada/domain';

import {
  buildAssignment,
  buildInspector,
  buildJob,
  buildTemplate,
  MODA,
} from '../../../dev/seed/builders';
import { storeWork } from '../../../tests/support/fieldwork/storeWork';
import { createFakeAdapters } from '../../../tests/support/phone/createFakeAdapters';
import { restartFakeAdapters } from '../../../tests/support/phone/restartFakeAdapters';
import { storeSignedInUser } from '../../../tests/support/phone/storeSignedInUser';
import { i18n } from '../i18n';
import { createServices } from './createServices';

const inspector = buildInspector({ language: 'tr' });
const template = buildTemplate();
const assignment = buildAssignment(buildJob({ template }), inspector.id);

async function queueFormOffline() {
  const adapters = createFakeAdapters();
  await storeSignedInUser(adapters, inspector);
  await storeWork(adapters, { assignment, template, answers: { greeted: true } });
  adapters.network.setOnline(false);
  const services = createServices(adapters);
  await services.restore();
  const fix = { ...MODA, accuracyM: 30, fixTime: adapters.clock.now(), isMocked: false };
  await services.session.store
    .getState()
    .userServices.fieldwork.submitForm(assignment.id, fix, 'tr');
  return adapters;
}

describe('a background launch', () => {
  let adapters;

  beforeEach(async () => {
    jest.useFakeTimers();
    adapters = await restartFakeAdapters(await queueFormOffline());
    adapters.network.setOnline(true);
    adapters.backend.handleCalls('submitForm', ({ submissionId }) => ({
      assignment: {
        ...assignment,
        status: 'submitted',
        submissionCount: 1,
        latestSubmissionId: submissionId,
      },
    }));
    const backgroundWork = createServices(adapters).runBackgroundWork();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await backgroundWork;
  });

  test('sends a form that was queued before the app was killed', () => {
    expect(adapters.backend.getInputs('submitForm')).toMatchObject([
      { answers: { greeted: true } },
    ]);
  });

  test('uses the language of the user', () => {
    expect(i18n.language).toBe('tr');
  });
});
