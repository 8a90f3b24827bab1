import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '../../components/common/SignOutSheet';
import { StorageErrorMessage } from '../../components/common/StorageErrorMessage';
import { ApplicationForm } from '../../components/registration/ApplicationForm';
import { Banner, Screen, ScreenHeader, Skeleton, SkeletonBlock } from '../../components/ui';
import { SIZES } from '../../constants/theme';
import { useRegistrationDraft } from '../../hooks/useRegistrationDraft';

export function RegistrationScreen() {
  const { t } = useTranslation();
  const draft = useRegistrationDraft();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (draft.isLoading || draft.hasReadError) {
    return (
      <Screen header={<ScreenHeader title={t('registration.title')} />}>
        {draft.hasReadError ? (
          <StorageErrorMessage onRetry={draft.retryRead} />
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
      initialDraft={draft.initialDraft}
      submitLabel={t('registration.submit')}
      exitAction={{ label: t('profile.signOut.label'), onPress: () => setIsSignOutOpen(true) }}
      onDraftChange={draft.saveDraft}
      onSubmitted={draft.removeDraft}
    >
      {draft.hasSaveError && <Banner tone="warning" message={t('registration.draftNotSaved')} />}
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </ApplicationForm>
  );
}
