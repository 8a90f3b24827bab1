import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '../../components/common/SubmitFooter';
import { Column, Screen, showToast, Spinner, StateMessage } from '../../components/ui';
import { useServices, useUserServices } from '../../contexts/ServicesContext';
import { useDeleteAccount, useIsDeletingAccount } from '../../hooks/useAccountDeletion';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Replaces every other screen from the start of an account's deletion until its end. */
export function DeletionProgressScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { userId } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteAccount(() => showToast({ message: t('profile.deletion.done') }));
  const isDeleting = useIsDeletingAccount();

  // The server completes the deletion by itself, so this phone has nothing to keep.
  function eraseLocalData() {
    session
      .eraseAccount(userId)
      .catch((error) => showToast({ tone: 'danger', message: getErrorMessage(error) }));
  }

  if (isDeleting) {
    return (
      <Screen>
        <Column fill gap="lg" justify="center">
          <StateMessage
            isInline
            icon={Trash}
            tone="neutral"
            title={t('profile.deletion.progressTitle')}
            message={t('profile.deletion.progressMessage')}
          />
          <Spinner />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <SubmitFooter
          mutation={deletion}
          secondary={{ label: t('profile.signOut.label'), onPress: eraseLocalData }}
          primary={{ label: t('profile.deletion.finish'), onPress: deletion.mutate }}
        />
      }
    >
      <StateMessage
        icon={Trash}
        tone="warning"
        title={t('profile.deletion.interruptedTitle')}
        message={t('profile.deletion.interruptedMessage')}
      />
    </Screen>
  );
}
