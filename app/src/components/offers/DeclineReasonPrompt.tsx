import { DECLINE_REASONS, type DeclineReason } from '@orada/domain';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStyleHook, useThemeScheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCallable } from '../../hooks/useCallable';
import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Chip, IconButton, Row, showToast, Text } from '../ui';

interface DeclineReasonPromptProps {
  offerId: string;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** Floats over the list without blocking it, because the reason is optional. */
export function DeclineReasonPrompt({
  offerId,
  onClose,
  onHeightChange,
}: DeclineReasonPromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useThemeScheme() === 'dark';
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const mutation = useCallable('setDeclineReason');
  const errorMessage = mutation.error && getErrorMessage(mutation.error);
  useAnnouncement(errorMessage ?? t('offers.declinedTitle'));

  function sendReason(reason: DeclineReason) {
    mutation.mutate(
      { offerId, reason },
      {
        onSuccess: () => {
          showToast({ message: t('offers.reasonSent') });
          onClose();
        },
      },
    );
  }

  return (
    <View
      style={[styles.card, isDark && styles.outline]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Row style={styles.titleRow}>
        <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.3} fill>
          {t('offers.declinedTitle')}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="caption" color={errorMessage ? 'danger' : 'textMuted'}>
          {errorMessage ?? offlineReason ?? t('offers.declinedMessage')}
        </Text>
        <Row wrap>
          {DECLINE_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`catalogue.declineReason.${reason}`)}
              isSelected={mutation.isPending && mutation.variables.reason === reason}
              isDisabled={mutation.isPending || offlineReason !== null}
              onPress={() => sendReason(reason)}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  // A shadow is not visible on a dark background.
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  titleRow: { padding: SPACING.xs, paddingLeft: SPACING.lg, marginBottom: -SPACING.md },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
}));
