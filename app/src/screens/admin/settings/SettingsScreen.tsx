import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import appPackage from '../../../../package.json';
import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { LanguageRow } from '../../../components/common/LanguageRow';
import { SignOutRow } from '../../../components/common/SignOutRow';
import { InfoRow, ListCard, PageHeader, Screen, SectionHeader, Text } from '../../../components/ui';
import { useUserServices } from '../../../contexts/ServicesContext';
import type { TabScreenProps } from '../../../types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useUserServices();
  return (
    <Screen header={<PageHeader title={t('tabs.settings')} />}>
      <ConnectionBanner />
      <SectionHeader title={t('settings.agency')} />
      <ListCard>
        <InfoRow
          icon={Building}
          title={t('companies.title')}
          subtitle={t('settings.companiesHint')}
          onPress={() => navigation.navigate('Companies')}
        />
        <InfoRow
          icon={ClipboardList}
          title={t('templates.title')}
          subtitle={t('settings.templatesHint')}
          onPress={() => navigation.navigate('Templates')}
        />
        <InfoRow
          icon={FileSpreadsheet}
          title={t('reports.title')}
          subtitle={t('settings.clientReportHint')}
          onPress={() => navigation.navigate('ClientReport')}
        />
      </ListCard>
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <InfoRow icon={ShieldCheck} tone="success" title={t('settings.role')} subtitle={email} />
        <LanguageRow />
        <SignOutRow />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: appPackage.version })}
      </Text>
    </Screen>
  );
}
