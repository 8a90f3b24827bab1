import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '../../../../tests/support/accounts/screenActions';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { renderWithServices } from '../../../../tests/support/phone/renderWithServices';
import { AgencyContactCard } from './AgencyContactCard';

function renderCard(phone: string | null = '+90 (850) 000 00 00') {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const adapters = { ...createFakeAdapters(), agencyContact: { email: 'ofis@example.com', phone } };
  return renderWithServices(<AgencyContactCard subject="Keten & Ko" />, { adapters });
}

it('dials the number without its punctuation', async () => {
  await renderCard();

  await pressControl(/^Call the agency/);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+908500000000');
});

it('starts an e-mail with the subject', async () => {
  await renderCard();

  await pressControl(/^Write to the agency/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:ofis@example.com?subject=Keten%20%26%20Ko',
  );
});

it('offers no call without a phone number', async () => {
  await renderCard(null);

  expect(screen.queryByText('Call the agency')).toBeNull();
});

it('says so when the phone has no mail app', async () => {
  await renderCard();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity handles the URL'));

  await pressControl(/^Write to the agency/);

  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});
