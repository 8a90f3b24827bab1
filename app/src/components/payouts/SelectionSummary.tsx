import { type Earning, groupByInspector, sumAmountsMinor } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Row, Text } from '../ui';

export function SelectionSummary({ earnings }: { earnings: Earning[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const countTexts = [
    t('payouts.inspectorCount', { count: groupByInspector(earnings).size }),
    t('payouts.jobCount', { count: earnings.length }),
  ];
  return (
    <Row wrap lineGap="none" justify="space-between" aria-live="polite">
      <Text color="textMuted" maxFontSizeMultiplier={1.3}>
        {countTexts.join(' · ')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {formatMoney(sumAmountsMinor(earnings))}
      </Text>
    </Row>
  );
}
