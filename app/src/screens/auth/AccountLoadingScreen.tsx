import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/common/QueryFallback';
import { Button, Column, LogoPin, Screen, Spinner, Text } from '../../components/ui';
import { useServices, useUserServices } from '../../contexts/ServicesContext';

/** Shown after a first sign-in on this phone, until the account's status is known. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { account } = useUserServices();
  const query = useQuery({ queryKey: ['account'], queryFn: () => account.fetchUser(), retry: 0 });
  return (
    <Screen>
      <QueryFallback
        query={query}
        skeleton={
          <Column fill gap="xl" align="center" justify="center">
            <LogoPin height={64} />
            <Spinner />
            <Text color="textMuted" align="center">
              {t('signIn.openingAccount')}
            </Text>
          </Column>
        }
      />
      {query.isError && (
        <Button
          variant="link"
          label={t('signIn.useAnotherAccount')}
          onPress={() => void session.signOut()}
        />
      )}
    </Screen>
  );
}
