import type { Company } from '@orada/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyList } from '../../../components/companies/CompanyList';
import { CompanySheet } from '../../../components/companies/CompanySheet';
import { Button, Screen, ScreenHeader, showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../types/navigation';

export function CompaniesScreen({ navigation }: ScreenProps<'Companies'>) {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ company?: Company } | null>(null);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('companies.title')} onBack={() => navigation.goBack()} />}
      footer={<Button icon={Plus} label={t('companies.new')} onPress={() => setEditor({})} />}
    >
      <CompanyList onSelect={(company) => setEditor({ company })} />
      {editor && (
        <CompanySheet
          company={editor.company}
          onSaved={({ name }) => {
            setEditor(null);
            showToast({ message: t('companies.saved', { name }) });
          }}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
