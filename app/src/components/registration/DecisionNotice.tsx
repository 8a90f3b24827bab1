import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { Card, Column, StateMessage, Text } from '../ui';

const DECISION_STYLES = {
  rejected: { icon: FileX, tone: 'danger' },
  suspended: { icon: CirclePause, tone: 'warning' },
} as const;

interface DecisionNoticeProps {
  status: keyof typeof DECISION_STYLES;
  /** The administrator's own words. */
  reason: string | null;
}

export function DecisionNotice({ status, reason }: DecisionNoticeProps) {
  const { t } = useTranslation();
  return (
    <>
      <StateMessage
        isInline
        title={t(`registration.${status}.title`)}
        message={t(`registration.${status}.message`)}
        {...DECISION_STYLES[status]}
      />
      {reason ? (
        <Card>
          <Column gap="xs">
            <Text variant="caption" weight="bold" color={DECISION_STYLES[status].tone}>
              {t('registration.reason')}
            </Text>
            <Text selectable>{reason}</Text>
          </Column>
        </Card>
      ) : null}
    </>
  );
}
