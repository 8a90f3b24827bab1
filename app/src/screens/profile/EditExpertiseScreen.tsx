import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../components/profile/ProfileForm';
import { ExpertiseFields } from '../../components/registration/ExpertiseFields';
import { Text } from '../../components/ui';

export function EditExpertiseScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t('profile.expertise')}
      callableName="updateProfile"
      createInput={({ types, expertise }) => ({ types, expertise })}
    >
      <Text color="textMuted">{t('registration.steps.expertise.message')}</Text>
      <ExpertiseFields />
    </ProfileForm>
  );
}
