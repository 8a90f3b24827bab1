import { IMPORT_LIMIT_MB, LIMITS } from '@orada/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, PageIntro, TextField } from '../ui';
import { ExampleTable } from './ExampleTable';

interface ImportSourceFieldsProps {
  text: string;
  isLoadingFile: boolean;
  onChangeText: (text: string) => void;
  onPickFile: () => void;
}

export function ImportSourceFields({
  text,
  isLoadingFile,
  onChangeText,
  onPickFile,
}: ImportSourceFieldsProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const offlineReason = useOfflineReason();
  return (
    <>
      <PageIntro title={t('jobImport.source.title')} message={t('jobImport.source.message')} />
      <ExampleTable />
      <Button
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('jobImport.source.pickFile')}
        isLoading={isLoadingFile}
        isDisabled={offlineReason !== null}
        onPress={onPickFile}
      />
      <TextField
        label={t('jobImport.source.pasteLabel')}
        hint={t('jobImport.source.limits', {
          rows: formatCount(LIMITS.importRowCount),
          size: IMPORT_LIMIT_MB,
        })}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        onChangeText={onChangeText}
      />
    </>
  );
}
