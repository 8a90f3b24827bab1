import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { ListCard } from '../ui';
import { ContactRow } from './ContactRow';

/** `subject` is that of the e-mail, such as the title of the job in question. */
export function AgencyContactCard({ subject = 'Orada' }: { subject?: string }) {
  const { t } = useTranslation();
  const { email, phone } = useServices().agencyContact;
  return (
    <ListCard>
      {phone !== null && (
        <ContactRow
          icon={Phone}
          title={t('profile.contact.call')}
          subtitle={phone}
          url={`tel:${phone.replace(/[^\d+]/g, '')}`}
        />
      )}
      <ContactRow
        icon={Mail}
        title={t('profile.contact.write')}
        subtitle={email}
        url={`mailto:${email}?subject=${encodeURIComponent(subject)}`}
      />
    </ListCard>
  );
}
