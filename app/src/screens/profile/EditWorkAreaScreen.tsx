import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../components/profile/ProfileForm';
import { WorkAreaFields } from '../../components/registration/WorkAreaFields';
import { Text } from '../../components/ui';
import { requireHome } from '../../services/registration/applicationValues';

export function EditWorkAreaScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t('profile.workArea')}
      callableName="updateProfile"
      createInput={({ coordinates, radiusKm }) => ({ home: requireHome(coordinates), radiusKm })}
    >
      <Text color="textMuted">{t('registration.steps.workArea.message')}</Text>
      <WorkAreaFields />
    </ProfileForm>
  );
}
