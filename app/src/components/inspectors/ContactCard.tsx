import { formatMaskedIban, formatPhoneNumber, type Inspector } from '@orada/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { InfoRow, ListCard, showToast } from '../ui';

export function ContactCard({ inspector }: { inspector: Inspector }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { phone, email, ibanLast4, ibanChangedAt } = inspector;

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', message: t('inspectors.detail.noContactApp') }),
    );
  }

  return (
    <ListCard>
      <InfoRow
        icon={Phone}
        title={formatPhoneNumber(phone)}
        subtitle={t('inspectors.detail.call')}
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <InfoRow
        icon={Mail}
        title={email}
        subtitle={t('inspectors.detail.sendEmail')}
        onPress={() => openUrl(`mailto:${email}`)}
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
