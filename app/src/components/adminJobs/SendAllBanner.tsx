import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Button, Row, Text } from '../ui';

/** With less room than this for the message, the button moves to its own line. */
const MIN_MESSAGE_WIDTH = 88;

interface SendAllBannerProps {
  sendableCount: number;
  onSendAll: () => void;
}

export function SendAllBanner({ sendableCount, onSendAll }: SendAllBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap lineGap="none" justify="space-between" style={styles.banner}>
      <Text variant="caption" weight="medium" color="primary" style={styles.message}>
        {t('adminJobs.bulkSend.sendable', { count: sendableCount })}
      </Text>
      <Button
        variant="link"
        icon={Send}
        label={t('adminJobs.bulkSend.action')}
        onPress={onSendAll}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, paddingVertical: SPACING.sm },
}));
