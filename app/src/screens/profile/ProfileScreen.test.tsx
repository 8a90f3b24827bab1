import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildInspector,
  buildJob,
  buildTemplate,
} from '../../../../dev/seed/builders';
import {
  fillField,
  flushUpdates,
  pressControl,
} from '../../../../tests/support/accounts/screenActions';
import { storeWork } from '../../../../tests/support/fieldwork/storeWork';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { renderApp } from '../../../../tests/support/phone/renderApp';

const INSPECTOR = buildInspector();
const ANKARA = { lat: 39.92, lng: 32.85 };
const EMPTY_SUMMARY = { unpaidMinor: 0, forfeitedMinor: 0, releasedJobs: [] };

async function renderProfile(adapters = createFakeAdapters()) {
  adapters.backend.handleCalls('updateProfile', () => null);
  adapters.backend.handleCalls('getDeletionSummary', () => EMPTY_SUMMARY);
  await renderApp({ user: INSPECTOR, adapters });
  await pressControl('Profile', 'tab');
  return adapters;
}

async function renderProfileWithDraft() {
  const adapters = createFakeAdapters();
  const template = buildTemplate();
  const assignment = buildAssignment(buildJob({ template }), INSPECTOR.id);
  await storeWork(adapters, { assignment, template, answers: { greeted: true } });
  return renderProfile(adapters);
}

describe('Update location', () => {
  it('saves the current position in one tap', async () => {
    const { backend, location } = await renderProfile();
    await pressControl('Update location');
    location.emitFix(ANKARA);
    await screen.findByText(/^Location updated/);
    expect(backend.getInputs('updateProfile')).toEqual([{ home: ANKARA }]);
  });

  it('leads to the settings when the permission is denied', async () => {
    const { location, systemSettings } = await renderProfile();
    location.permission = 'denied';
    await pressControl('Update location');
    await pressControl('Open settings');
    expect(systemSettings.openCount).toBe(1);
  });
});

describe('an edit screen', () => {
  it('saves only its own fields', async () => {
    const { backend } = await renderProfile();
    await pressControl(/^Expertise/);
    await pressControl('Retail', 'checkbox');
    await pressControl('Save');
    expect(backend.getInputs('updateProfile')).toEqual([
      { types: INSPECTOR.types, expertise: ['fire_safety'] },
    ]);
  });

  it('saves a moved pin with the radius', async () => {
    const { backend } = await renderProfile();
    await pressControl(/^Work area/);
    fireEvent(screen.getByTestId('map'), 'centerChange', ANKARA);
    await flushUpdates();
    await pressControl('Save');
    expect(backend.getInputs('updateProfile')).toEqual([{ home: ANKARA, radiusKm: 20 }]);
  });

  it('shows a failed save and keeps the input', async () => {
    const { backend } = await renderProfile();
    backend.failCalls('updateProfile');
    await pressControl('Personal details');
    await fillField('Full name', 'Deniz Çağrı');
    await pressControl('Save');
    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Deniz Çağrı');
  });

  it('asks before discarding a change', async () => {
    await renderProfile();
    await pressControl('Personal details');
    await fillField('Full name', 'Deniz Çağrı');
    await pressControl('Go back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables Save offline, with the reason', async () => {
    const { network } = await renderProfile();
    await pressControl('Personal details');
    await act(async () => network.setOnline(false));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('gives no warning when everything is sent', async () => {
    await renderProfile();
    await pressControl('Sign out');
    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  it('warns about a form that is not submitted', async () => {
    await renderProfileWithDraft();
    await pressControl('Sign out');
    expect(screen.getByText('1 form not submitted')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('erases the local data of the user', async () => {
    const { backend, storage } = await renderProfileWithDraft();
    backend.handleCalls('deleteAccount', () => null);
    await pressControl('Delete account');
    await pressControl('Delete account');
    await pressControl('Delete for good');
    await screen.findByText('Your account is deleted.');
    expect((await storage.getAllKeys()).filter((key) => key.includes(INSPECTOR.id))).toEqual([]);
  });

  it('is not offered while approved earnings are unpaid', async () => {
    const { backend } = await renderProfile();
    backend.handleCalls('getDeletionSummary', () => ({ ...EMPTY_SUMMARY, unpaidMinor: 65_000 }));
    await pressControl('Delete account');
    expect(await screen.findByText('₺650 is still to be paid to you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  it('explains a refusal for an earning that was approved a moment ago', async () => {
    const { backend } = await renderProfile();
    await pressControl('Delete account');
    await pressControl('Delete account');
    backend.handleCalls('getDeletionSummary', () => ({ ...EMPTY_SUMMARY, unpaidMinor: 65_000 }));
    backend.refuseCalls('deleteAccount', 'unpaid_earnings');
    await pressControl('Delete for good');
    expect(await screen.findByText('₺650 is still to be paid to you')).toBeOnTheScreen();
  });
});
