import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '../../components/profile/SignOutSheet';
import { ApplicationForm } from '../../components/registration/ApplicationForm';
import {
  Banner,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  StateMessage,
} from '../../components/ui';
import { SIZES } from '../../constants/theme';
import { useRegistrationDraft } from '../../hooks/useRegistrationDraft';

export function RegistrationScreen() {
  const { t } = useTranslation();
  const { draftQuery, hasSaveError, saveDraft, removeDraft } = useRegistrationDraft();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (!draftQuery.data) {
    return (
      <Screen header={<ScreenHeader title={t('registration.title')} />}>
        {draftQuery.isError ? (
          <StateMessage
            icon={HardDrive}
            tone="danger"
            title={t('errors.storageTitle')}
            message={t('errors.storageMessage')}
            action={{ label: t('common.retry'), onPress: () => void draftQuery.refetch() }}
          />
        ) : (
          <Skeleton>
            <SkeletonBlock width="70%" height={32} />
            <SkeletonBlock height={SIZES.control} />
            <SkeletonBlock height={SIZES.control} />
          </Skeleton>
        )}
      </Screen>
    );
  }
  return (
    <ApplicationForm
      initialDraft={draftQuery.data}
      submitLabel={t('registration.submit')}
      exitAction={{ label: t('profile.signOut.label'), onPress: () => setIsSignOutOpen(true) }}
      onDraftChange={saveDraft}
      onSubmitted={removeDraft}
    >
      {hasSaveError && <Banner tone="warning" message={t('registration.draftNotSaved')} />}
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </ApplicationForm>
  );
}
