import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { InfoRow, showToast } from '../ui';

interface ContactRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** A `tel:` or `mailto:` URL. */
  url: string;
}

export function ContactRow({ url, ...row }: ContactRowProps) {
  const { t } = useTranslation();

  function openUrl() {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', message: t('profile.contact.noApp') }),
    );
  }

  return <InfoRow {...row} onPress={openUrl} />;
}
