import { useTranslation } from 'react-i18next';

import { ApplicationForm } from '../../components/registration/ApplicationForm';
import { Banner, showToast } from '../../components/ui';
import { useInspector } from '../../hooks/useAccount';
import { toApplicationValues } from '../../services/registration/applicationValues';
import type { ScreenProps } from '../../types/navigation';

export function EditApplicationScreen({ navigation }: ScreenProps<'EditApplication'>) {
  const { t } = useTranslation();
  const inspector = useInspector();
  return (
    <ApplicationForm
      initialDraft={{ stepIndex: 0, values: toApplicationValues(inspector) }}
      submitLabel={t(inspector.status === 'rejected' ? 'registration.resubmit' : 'common.save')}
      exitAction={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      onSubmitted={() => {
        showToast({ message: t('registration.sent') });
        navigation.popTo('Pending');
      }}
    >
      {inspector.rejectionReason ? (
        <Banner
          tone="warning"
          title={t('registration.rejected.title')}
          message={inspector.rejectionReason}
        />
      ) : null}
    </ApplicationForm>
  );
}
