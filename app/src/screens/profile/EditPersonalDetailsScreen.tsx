import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../components/profile/ProfileForm';
import { PersonalDetailsFields } from '../../components/registration/PersonalDetailsFields';

export function EditPersonalDetailsScreen() {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t('profile.personalDetails')}
      callableName="updateProfile"
      createInput={({ fullName, phone, city }) => ({ fullName, phone, city })}
    >
      <PersonalDetailsFields />
    </ProfileForm>
  );
}
