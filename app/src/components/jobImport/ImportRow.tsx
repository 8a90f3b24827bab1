import type { InvalidImportRow, ValidImportRow } from '@orada/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatCoordinates } from '../../i18n/numberFormatters';
import { CaptionIcon, Column, Row, Text } from '../ui';

const TONE_ICONS = { danger: CircleAlert, warning: TriangleAlert, success: CircleCheck };

interface RowLayoutProps {
  tone: keyof typeof TONE_ICONS;
  rowNumber: number;
  title: string;
  details?: string;
  problem: string | null;
}

function RowLayout({ tone, rowNumber, title, details, problem }: RowLayoutProps) {
  const { t } = useTranslation();
  return (
    <Row accessible testID="import-row" gap="md" align="flex-start" style={styles.row}>
      <CaptionIcon icon={TONE_ICONS[tone]} color={tone} size={18} />
      <Column fill>
        <Text variant="caption" weight="bold">
          {t('jobImport.preview.row', { rowNumber })}
          {title !== '' && ` · ${title}`}
        </Text>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
        {problem ? (
          <Text variant="caption" color={tone}>
            {problem}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function ImportRow({ row }: { row: ValidImportRow | InvalidImportRow }) {
  const { t } = useTranslation();
  if ('error' in row) {
    const problem = t(`jobImport.errors.${row.error}`, { value: row.value });
    return (
      <RowLayout tone="danger" rowNumber={row.rowNumber} title={row.title} problem={problem} />
    );
  }
  return (
    <RowLayout
      tone={row.warning ? 'warning' : 'success'}
      rowNumber={row.rowNumber}
      title={row.branch.title}
      details={`${row.branch.address}\n${formatCoordinates(row.branch)}`}
      problem={row.warning && t(`jobImport.warnings.${row.warning}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
