import { HOUR_MS, SECOND_MS } from '@orada/domain';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { FakeLocationProvider } from '../../../../dev/fakes/FakeLocationProvider';
import { buildQuestion, buildTemplate } from '../../../../dev/seed/builders';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { renderVisit } from '../../../../tests/support/visit/renderVisit';
import { ACCESS_POLL_INTERVAL_MS, FIX_TIMEOUT_MS } from '../../services/location/PositionTracker';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

async function openSubmitCheck(options?: Parameters<typeof renderVisit>[0]) {
  const visit = await renderVisit(options);
  await visit.openScreen('SubmitCheck');
  return visit;
}

function openWithLocationSettings(settings: Partial<FakeLocationProvider>) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.location, settings);
  return openSubmitCheck({ adapters });
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Submit' });
}

describe('at the site', () => {
  it('shows each condition with its value', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(80);

    expect(screen.getByLabelText('Distance, 80 m, met')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy, ± 30 m, met')).toBeOnTheScreen();
    expect(screen.getByLabelText('Position read, Just now, met')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Visit window, Until .+, met$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Form, 1 of 1, met')).toBeOnTheScreen();
  });

  it('announces the passing check', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(80);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'You are at the site',
    );
  });

  it('plays one haptic for consecutive passing fixes', async () => {
    const visit = await openSubmitCheck();
    jest.mocked(notificationAsync).mockClear();

    await visit.emitFix(80);
    await visit.emitFix(75);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('reports a form that cannot be stored', async () => {
    const visit = await openSubmitCheck();
    await visit.emitFix(80);
    visit.app.adapters.storage.capacityBytes = 0;

    await visit.pressButton('Submit');

    expect(await screen.findByText(/could not be saved on this phone/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('with a fix that fails the rule', () => {
  it('gives the distance and the walking direction', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(450);

    expect(screen.getByText('You are 450 m from the site')).toBeOnTheScreen();
    expect(screen.getByText('Walk about 250 m north-east to submit.')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it.each([
    ['its accuracy', { fix: { accuracyM: 250 } }],
    ['its age', { fix: { fixTime: Date.now() - HOUR_MS } }],
    ['the window', { job: { windowEnd: Date.now() - HOUR_MS } }],
  ])('gives the distance and Retry when the cause is %s', async (_cause, { fix, job }) => {
    const visit = await openSubmitCheck({ job });

    await visit.emitFix(80, fix);

    expect(screen.getByText(/^You are 80 m from the site\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('offers the contact of the agency, which can correct the site', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(230);

    expect(screen.getByRole('button', { name: /^Call the agency/ })).toBeOnTheScreen();
  });

  it('passes once the agency has widened the radius', async () => {
    const visit = await openSubmitCheck();
    await visit.emitFix(230);

    await visit.updateAssignment({ job: { ...visit.assignment.job, radiusM: 300 } });
    await visit.emitFix(230);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('gives the address when the site is too far to walk to', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(15_000);

    expect(
      screen.getByText('The site is to the north-east, at Moda Cd. 42, Kadıköy.'),
    ).toBeOnTheScreen();
  });

  it('does not round a refused distance down to the radius', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(200.4);

    expect(screen.getByText('You are 201 m from the site')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 201 m, not met')).toBeOnTheScreen();
  });

  it('does not round a refused accuracy down to the limit', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(80, { accuracyM: 100.1 });

    expect(screen.getByText('Your position is not precise enough')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy, ± 101 m, not met')).toBeOnTheScreen();
  });

  it('refuses a mocked fix and says why', async () => {
    const visit = await openSubmitCheck();

    await visit.emitFix(80, { isMocked: true });

    expect(screen.getByText('Your position is simulated')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('says that the clock is wrong when new fixes disagree with it', async () => {
    const visit = await openSubmitCheck();
    const satelliteTime = visit.app.adapters.clock.now() + HOUR_MS;

    await visit.emitFix(80, { fixTime: satelliteTime });
    await visit.emitFix(80, { fixTime: satelliteTime + SECOND_MS });

    expect(screen.getByText('Your phone’s clock is wrong')).toBeOnTheScreen();
  });
});

describe('without a fix', () => {
  it('ends the search after the timeout', async () => {
    const visit = await openSubmitCheck();
    expect(screen.getByText('Finding your position')).toBeOnTheScreen();

    await visit.app.advanceTime(FIX_TIMEOUT_MS);

    expect(screen.getByText('Your position was not found')).toBeOnTheScreen();
  });

  it('searches again on Retry', async () => {
    const visit = await openSubmitCheck();
    await visit.app.advanceTime(FIX_TIMEOUT_MS);

    await visit.pressButton('Retry');

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
    await visit.emitFix(80);
    expect(getSubmitButton()).toBeEnabled();
  });

  it.each([
    ['Location is turned off', { areServicesEnabled: false }],
    ['Turn on precise location', { permission: 'approximate' }],
    ['Allow location to submit', { permission: 'denied' }],
  ] as const)('shows "%s" for the settings %o', async (title, settings) => {
    await openWithLocationSettings(settings);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const visit = await openWithLocationSettings({ permission: 'denied' });

    await visit.pressButton('Open settings');

    expect(visit.app.adapters.systemSettings.openCount).toBe(1);
  });

  it('continues by itself when location is turned on without leaving the app', async () => {
    const visit = await openWithLocationSettings({ areServicesEnabled: false });

    visit.app.adapters.location.areServicesEnabled = true;
    await visit.app.advanceTime(ACCESS_POLL_INTERVAL_MS);
    await visit.emitFix(80);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('continues by itself after the permission is granted in the system settings', async () => {
    const visit = await openWithLocationSettings({ permission: 'denied' });
    const { lifecycle, location } = visit.app.adapters;

    await act(async () => lifecycle.setForeground(false));
    location.permission = 'precise';
    await act(async () => lifecycle.setForeground(true));
    await visit.emitFix(80);

    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('with a job that cannot be submitted', () => {
  it.each([
    ['It is too early to submit', { job: { windowStart: Date.now() + HOUR_MS } }],
    ['The visit window has closed', { job: { windowEnd: Date.now() - HOUR_MS } }],
    ['The form is not complete', { answers: {} }],
  ])('shows "%s" at the site', async (title, options) => {
    const visit = await openSubmitCheck(options);

    await visit.emitFix(80);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('explains a cancellation that arrives during the check', async () => {
    const visit = await openSubmitCheck();

    await visit.updateAssignment({ status: 'cancelled', cancelReason: 'job_cancelled' });

    expect(screen.getByText('The agency cancelled this job')).toBeOnTheScreen();
  });
});

describe('while a photo is being compressed', () => {
  async function openWithPendingPhoto() {
    const questions = [buildQuestion({ id: 'shelves', type: 'photo', minPhotos: 1, maxPhotos: 1 })];
    const template = buildTemplate({ sections: [{ title: 'Shelves', questions }] });
    const visit = await openSubmitCheck({ template, answers: {} });
    const { adapters, userServices } = visit.app;
    const resumeCompression = adapters.imageCompressor.faults.stallCalls('compressImage');
    const target = { assignmentId: visit.assignment.id, questionId: 'shelves' };
    await act(async () => void userServices.fieldwork.capturePhotos(target, 'camera'));
    await visit.emitFix(80);
    return { visit, resumeCompression };
  }

  it('disables Submit and says why', async () => {
    await openWithPendingPhoto();

    expect(screen.getByText('Preparing your photos')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('enables Submit when the compression ends', async () => {
    const { visit, resumeCompression } = await openWithPendingPhoto();

    resumeCompression();
    await visit.app.advanceTime(0);

    expect(getSubmitButton()).toBeEnabled();
  });
});
