import { type Company, MINUTE_MS, toTurkiyeDate } from '@orada/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../../components/common/QueryFallback';
import { CsvReportFooter } from '../../../components/reports/CsvReportFooter';
import { DateRangeFields } from '../../../components/reports/DateRangeFields';
import { ReportCompanyField } from '../../../components/reports/ReportCompanyField';
import {
  type TemplateSelection,
  TemplateVersionFields,
} from '../../../components/reports/TemplateVersionFields';
import {
  DetailLine,
  Divider,
  InfoRow,
  ListCard,
  Screen,
  ScreenHeader,
  StateMessage,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useTemplateEntries } from '../../../hooks/useTemplates';
import { getPeriodRange } from '../../../services/reports/reportPeriods';
import type { ScreenProps } from '../../../types/navigation';

export function ClientReportScreen({ navigation }: ScreenProps<'ClientReport'>) {
  const { t } = useTranslation();
  const today = toTurkiyeDate(useNow(MINUTE_MS));
  const templatesQuery = useTemplateEntries();
  const [company, setCompany] = useState<Company | null>(null);
  const [template, setTemplate] = useState<TemplateSelection | null>(null);
  const [dateRange, setDateRange] = useState(() => getPeriodRange('thisMonth', today));
  const header = <ScreenHeader title={t('reports.title')} onBack={() => navigation.goBack()} />;

  if (!templatesQuery.data?.length) {
    return (
      <Screen header={header}>
        {templatesQuery.data ? (
          <StateMessage
            icon={FileSpreadsheet}
            title={t('reports.csv.emptyTitle')}
            message={t('reports.csv.emptyMessage')}
          />
        ) : (
          <QueryFallback query={templatesQuery} />
        )}
      </Screen>
    );
  }

  function createRequest() {
    if (!company || !template) return null;
    const { entry, version: templateVersion } = template;
    const filter = { companyId: company.id, templateId: entry.id, templateVersion, ...dateRange };
    return { filter, companyName: company.name, formName: entry.form.name };
  }
  const request = createRequest();

  return (
    <Screen
      header={header}
      // The key cancels an export in progress when the filter changes.
      footer={<CsvReportFooter key={JSON.stringify(request)} request={request} />}
    >
      <ListCard>
        <InfoRow
          icon={FileSpreadsheet}
          title={t('reports.csv.title')}
          subtitle={t('reports.csv.intro')}
        />
      </ListCard>
      <ReportCompanyField value={company} onChange={setCompany} />
      <TemplateVersionFields value={template} onChange={setTemplate} />
      <DateRangeFields value={dateRange} today={today} onChange={setDateRange} />
      <Divider />
      <DetailLine icon={FileText}>{t('reports.csv.pdfHint')}</DetailLine>
    </Screen>
  );
}
