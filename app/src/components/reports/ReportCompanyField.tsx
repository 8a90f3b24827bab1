import type { Company } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyList } from '../companies/CompanyList';
import { SelectField, Sheet } from '../ui';

interface ReportCompanyFieldProps {
  value: Company | null;
  onChange: (company: Company) => void;
}

export function ReportCompanyField({ value, onChange }: ReportCompanyFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('reports.csv.company');

  function selectCompany(company: Company) {
    onChange(company);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField label={label} value={value?.name} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <Sheet title={label} isScrollable={false} onClose={() => setIsPickerOpen(false)}>
          <CompanyList selectedId={value?.id ?? null} onSelect={selectCompany} />
        </Sheet>
      )}
    </>
  );
}
