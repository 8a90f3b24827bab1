import { formatMaskedIban } from '@orada/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../../components/profile/ProfileForm';
import { IbanField } from '../../components/registration/IbanField';
import { Banner, InfoRow, ListCard } from '../../components/ui';
import { useInspector } from '../../hooks/useAccount';

export function EditIbanScreen() {
  const { t } = useTranslation();
  const { ibanLast4 } = useInspector();
  return (
    <ProfileForm
      title={t('registration.iban.label')}
      callableName="changeIban"
      createInput={({ iban }) => ({ iban })}
    >
      <ListCard>
        <InfoRow
          icon={Landmark}
          title={formatMaskedIban(ibanLast4)}
          subtitle={t('profile.currentIban')}
        />
      </ListCard>
      <IbanField label={t('registration.iban.newLabel')} />
      <Banner tone="primary" icon={Mail} message={t('profile.ibanChangeNote')} />
    </ProfileForm>
  );
}
