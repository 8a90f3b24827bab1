import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '../common/LanguageRow';
import { SignOutRow } from '../common/SignOutRow';
import { Button, ListCard, MenuRow } from '../ui';
import { AgencyContactCard } from './AgencyContactCard';

/** The entries that an inspector has in every status. `children` are the menu's first rows. */
export function AccountMenu({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AgencyContactCard />
      <ListCard>
        {children}
        <LanguageRow />
        <MenuRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <SignOutRow />
      </ListCard>
      <Button
        variant="dangerLink"
        label={t('profile.deletion.label')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
