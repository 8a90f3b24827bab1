import { formatMaskedIban, formatPhoneNumber, type Inspector } from '@orada/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ContactRow } from '../profile/ContactRow';
import { InfoRow, ListCard } from '../ui';

export function ContactCard({ inspector }: { inspector: Inspector }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { phone, email, ibanLast4, ibanChangedAt } = inspector;

  return (
    <ListCard>
      <ContactRow
        icon={Phone}
        title={formatPhoneNumber(phone)}
        subtitle={t('inspectors.detail.call')}
        url={`tel:${phone}`}
      />
      <ContactRow
        icon={Mail}
        title={email}
        subtitle={t('inspectors.detail.sendEmail')}
        url={`mailto:${email}`}
      />
      <InfoRow
        icon={Landmark}
        title={formatMaskedIban(ibanLast4)}
        subtitle={
          ibanChangedAt === null
            ? t('registration.iban.label')
            : t('inspectors.detail.ibanChanged', { date: formatShortDate(ibanChangedAt) })
        }
      />
    </ListCard>
  );
}
