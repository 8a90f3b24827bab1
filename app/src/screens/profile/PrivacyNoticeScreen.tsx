import { CONSENT_VERSION } from '@orada/domain';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgencyContactCard } from '../../components/profile/AgencyContactCard';
import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import {
  Button,
  Card,
  Icon,
  PageIntro,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useUser } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';

const SECTIONS = [
  { name: 'controller', icon: Building },
  { name: 'data', icon: FileText },
  { name: 'location', icon: MapPin },
  { name: 'purposes', icon: Scale },
  { name: 'recipients', icon: UsersRound },
  { name: 'retention', icon: Clock },
  { name: 'rights', icon: ShieldCheck },
] as const;

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>) {
  const { t } = useTranslation();
  const isUnregistered = useUser() === null;
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} onBack={() => navigation.goBack()} />}>
      <PageIntro
        title={t('privacy.heading')}
        message={t('privacy.introduction', { version: CONSENT_VERSION })}
      />
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <Icon icon={icon} color="primary" />
            <Text role="heading" variant="cardTitle" fill>
              {t(`privacy.sections.${name}.title`)}
            </Text>
          </Row>
          {t(`privacy.sections.${name}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph} color="textMuted" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <AgencyContactCard subject={t('privacy.title')} />
      {/* Signing in has already created an account, and Registration has no menu to delete it. */}
      {isUnregistered && (
        <Button
          variant="dangerLink"
          label={t('profile.deletion.label')}
          onPress={() => setIsDeletionOpen(true)}
        />
      )}
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </Screen>
  );
}
