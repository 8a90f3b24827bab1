import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Column, ProgressBar, Row, Text } from '../ui';

interface BatchProgressProps {
  label: string;
  doneCount: number;
  totalCount: number;
}

export function BatchProgress({ label, doneCount, totalCount }: BatchProgressProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text weight="bold">{label}</Text>
        <Text variant="caption" color="textMuted">
          {t('common.fraction', {
            number: formatCount(doneCount),
            total: formatCount(totalCount),
          })}
        </Text>
      </Row>
      <ProgressBar label={label} fractions={[totalCount === 0 ? 1 : doneCount / totalCount]} />
    </Column>
  );
}
