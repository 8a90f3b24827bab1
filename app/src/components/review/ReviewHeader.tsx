import type { Assignment } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useQueuePosition } from '../../hooks/useReviews';
import { Button, Row, ScreenHeader, Text } from '../ui';

interface ReviewHeaderProps {
  assignment: Assignment;
  /** Shows the Reject button. */
  onReject?: () => void;
}

export function ReviewHeader({ assignment, onReject }: ReviewHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { index, queueLength } = useQueuePosition(assignment);
  return (
    <ScreenHeader
      title={t('tabs.review')}
      onBack={() => navigation.goBack()}
      trailing={
        <Row gap="lg">
          {index >= 0 && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {t('common.fraction', { number: index + 1, total: formatCount(queueLength) })}
            </Text>
          )}
          {onReject && (
            <Button variant="dangerLink" label={t('review.reject.action')} onPress={onReject} />
          )}
        </Row>
      }
    />
  );
}
