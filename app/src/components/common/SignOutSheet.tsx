import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, useUserServices } from '../../contexts/ServicesContext';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { Banner, ConfirmSheet } from '../ui';
import { UnsentWorkList } from './UnsentWorkList';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { email } = useUserServices();
  const unsentWork = useUnsentWork();
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <ConfirmSheet
      title={t(unsentWork ? 'profile.signOut.unsentTitle' : 'profile.signOut.title')}
      message={
        unsentWork ? t('profile.signOut.unsentMessage') : t('profile.signOut.message', { email })
      }
      confirm={{
        label: t(unsentWork ? 'profile.signOut.confirmAnyway' : 'profile.signOut.label'),
        variant: unsentWork ? 'danger' : 'primary',
        isLoading: signOut.isPending,
        onPress: signOut.mutate,
      }}
      error={signOut.isError ? t('errors.unexpected') : null}
      onClose={onClose}
    >
      {unsentWork && <UnsentWorkList unsentWork={unsentWork} />}
      {unsentWork && unsentWork.queuedFormCount > 0 && (
        <Banner tone="warning" message={t('profile.signOut.queuedFormWarning')} />
      )}
    </ConfirmSheet>
  );
}
