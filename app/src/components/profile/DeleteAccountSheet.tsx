import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useDeleteAccount } from '../../hooks/useAccountDeletion';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { showToast } from '../ui';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { email } = useUserServices();
  const deletion = useDeleteAccount(() => showToast({ message: t('profile.deletion.done') }));
  return (
    <ServerActionSheet
      title={t('profile.deletion.confirmTitle')}
      message={t('profile.deletion.confirmMessage', { email })}
      confirmLabel={t('profile.deletion.confirm')}
      isDestructive
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
