import { inspect } from 'node:util';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  buildApplication,
  createIbanPattern,
  IBAN,
} from '../../../../tests/support/accounts/application';
import {
  fillField,
  flushUpdates,
  pressControl,
} from '../../../../tests/support/accounts/screenActions';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { renderApp } from '../../../../tests/support/phone/renderApp';

const USER = { id: 'user-1', email: 'deniz@example.com' };

function renderRegistration(adapters = createFakeAdapters()) {
  adapters.backend.handleCalls('submitApplication', () => null);
  return renderApp({ user: USER, adapters });
}

async function openExpertiseStep() {
  await fillField('Full name', 'Deniz Aydın');
  await fillField('Phone number', '0532 123 45 67');
  await pressControl('City: Choose');
  await fillField('Search', 'istan');
  await pressControl('İstanbul', 'radio');
  await pressControl('Next: Expertise');
}

async function openWorkAreaStep() {
  await openExpertiseStep();
  await pressControl(/^Mystery shopper/, 'checkbox');
  await pressControl('Retail', 'checkbox');
  await pressControl('Next: Work area');
}

async function openPaymentStep() {
  await openWorkAreaStep();
  await fillField('Coordinates', '40.9905, 29.0318');
  await pressControl('Next: Payment');
}

async function submitApplication() {
  await openPaymentStep();
  await fillField('IBAN', IBAN);
  await pressControl(/my location/, 'checkbox');
  await pressControl(/my payment details/, 'checkbox');
  await pressControl('Send application');
}

afterEach(() => jest.restoreAllMocks());

describe('steps', () => {
  it('shows each missing field on Next', async () => {
    await renderRegistration();
    await pressControl('Next: Expertise');
    expect(screen.getByText('Enter your first name and your surname.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
  });

  it('clears an error as soon as it is corrected', async () => {
    await renderRegistration();
    await openExpertiseStep();
    await pressControl('Next: Work area');
    const error = screen.getByText('Choose at least one kind of work.');
    await pressControl(/^Mystery shopper/, 'checkbox');
    expect(error).not.toBeOnTheScreen();
  });

  it('goes one step back on the back button of Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderRegistration();
    await openExpertiseStep();

    const [, newestListener] = addListener.mock.lastCall;
    await act(async () => newestListener());

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Deniz Aydın');
  });
});

describe('home location', () => {
  it('comes from the current position', async () => {
    const { adapters } = await renderRegistration();
    await openWorkAreaStep();
    await pressControl('Use my current position');
    adapters.location.emitFix({ lat: 39.92, lng: 32.85 });
    expect(await screen.findByDisplayValue('39.92000, 32.85000')).toBeOnTheScreen();
  });

  it('is not taken from a map that the user never moved', async () => {
    await renderRegistration();
    await openWorkAreaStep();
    await pressControl('Next: Payment');
    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
  });

  it('can be typed, with location denied and no map', async () => {
    const adapters = { ...createFakeAdapters(), MapView: null };
    adapters.location.permission = 'denied';
    await renderRegistration(adapters);
    await submitApplication();
    expect(adapters.backend.getInputs('submitApplication')).toEqual([buildApplication()]);
  });
});

describe('payment step', () => {
  it('groups the IBAN as it is typed, without an error', async () => {
    await renderRegistration();
    await openPaymentStep();
    await fillField('IBAN', '3300061');
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('TR33 0006 1');
    expect(screen.queryByText(/24 digits/)).toBeNull();
  });

  it.each([
    ['GB82 WEST 1234 5698 7654 32', /must start with TR/],
    ['TR00 1234', /24 digits after TR. This one has 6/],
    [IBAN.replace('TR33', 'TR34'), /check digits do not match/],
  ])('says what is wrong with %s when the field is left', async (iban, message) => {
    await renderRegistration();
    await openPaymentStep();
    await fillField('IBAN', iban);
    fireEvent(screen.getByLabelText('IBAN'), 'blur');
    await flushUpdates();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('sends nothing until the consents are ticked', async () => {
    const { adapters } = await renderRegistration();
    await openPaymentStep();
    await fillField('IBAN', IBAN);
    await pressControl('Send application');
    expect(screen.getAllByText('Tick this box to apply.')).toHaveLength(2);
    expect(adapters.backend.getInputs('submitApplication')).toEqual([]);
  });

  it('keeps the input when sending fails', async () => {
    const { adapters } = await renderRegistration();
    adapters.backend.failCalls('submitApplication');
    await submitApplication();
    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue(createIbanPattern(IBAN));
  });

  it('puts the IBAN in no stored value or crash report, even when sending fails', async () => {
    const app = await renderRegistration();
    const { backend, crashReporter, storage } = app.adapters;
    const setItem = jest.spyOn(storage, 'setItem');
    backend.failCalls('submitApplication');
    await submitApplication();
    await app.advanceTime(5_000);

    const recordedText = inspect([setItem.mock.calls, crashReporter.errors], {
      depth: null,
      maxArrayLength: null,
    });
    expect(recordedText).toContain('Deniz Aydın');
    expect(recordedText).not.toMatch(createIbanPattern(IBAN));
  });
});

describe('draft', () => {
  it('restores text from a field that was never left', async () => {
    const app = await renderRegistration();
    await fillField('Full name', 'Deniz Ay');
    await app.restart();
    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Deniz Ay');
  });

  it('reopens the payment step without the IBAN', async () => {
    const app = await renderRegistration();
    await openPaymentStep();
    await fillField('IBAN', IBAN);
    await app.restart();
    expect(await screen.findByLabelText('IBAN')).toHaveDisplayValue('');
  });

  it('is removed once the application is sent', async () => {
    const { adapters } = await renderRegistration();
    await submitApplication();
    expect(await adapters.storage.getItem('user-1/registration')).toBeNull();
  });

  it('warns when it cannot be saved', async () => {
    const { adapters } = await renderRegistration();
    adapters.storage.faults.failCalls('setItem', /registration/);
    await fillField('Full name', 'Deniz');
    expect(screen.getByText(/could not save what you entered/)).toBeOnTheScreen();
  });

  it('is not replaced by an empty form when it cannot be read', async () => {
    const app = await renderRegistration();
    await fillField('Full name', 'Deniz Ay');
    const nextApp = await app.restart(({ adapters }) =>
      adapters.storage.faults.failCalls('getItem', /registration/),
    );
    await nextApp.advanceTime(5_000);

    nextApp.adapters.storage.faults.clearFaults();
    await pressControl('Retry');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Deniz Ay');
  });
});

it('lets someone who has not registered delete their account', async () => {
  const { adapters } = await renderRegistration();
  adapters.backend.handleCalls('deleteAccount', () => null);
  await pressControl('Privacy notice');
  await pressControl('Delete account');
  await pressControl('Delete for good');
  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});
