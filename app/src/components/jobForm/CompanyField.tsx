import type { Company } from '@orada/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { CompanyList } from '../companies/CompanyList';
import { CompanySheet } from '../companies/CompanySheet';
import { Button, SelectField, Sheet, SheetSequence } from '../ui';

export function CompanyField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<JobFormValues, 'company'>({ name: 'company' });
  const [openSheet, setOpenSheet] = useState<'picker' | 'editor' | null>(null);

  function selectCompany({ id, name }: Company) {
    field.onChange({ id, name });
    setOpenSheet(null);
  }

  return (
    <>
      <SelectField
        label={t('jobForm.company.label')}
        value={field.value?.name}
        error={fieldState.error?.message}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet && (
        <SheetSequence>
          {openSheet === 'picker' ? (
            <Sheet
              title={t('jobForm.company.label')}
              isScrollable={false}
              footer={
                <Button
                  variant="secondary"
                  icon={Plus}
                  label={t('companies.new')}
                  onPress={() => setOpenSheet('editor')}
                />
              }
              onClose={() => setOpenSheet(null)}
            >
              <CompanyList selectedId={field.value?.id ?? null} onSelect={selectCompany} />
            </Sheet>
          ) : (
            <CompanySheet onSaved={selectCompany} onClose={() => setOpenSheet('picker')} />
          )}
        </SheetSequence>
      )}
    </>
  );
}
