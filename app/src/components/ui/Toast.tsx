import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook, InverseThemeProvider } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS = { success: CircleCheck, primary: Info, danger: CircleAlert };
const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;
/** Clears a footer with one row of buttons. */
const BOTTOM_OFFSET = SIZES.control + SPACING.xxl;

interface ToastContent {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  position?: 'top' | 'bottom';
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsAttention = content.tone === 'danger' || content.action !== undefined;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    props: { content },
    position: content.position ?? 'top',
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function ToastCard({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap gap="md" lineGap="none" justify="flex-end" role="status" style={styles.toast}>
      <Icon icon={TONE_ICONS[tone]} color={tone} />
      <Text
        variant="caption"
        weight="medium"
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<{ content: ToastContent }>) =>
    isVisible && (
      <InverseThemeProvider>
        <ToastCard {...props.content} />
      </InverseThemeProvider>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + SIZES.control}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    alignContent: 'center',
    minHeight: SIZES.control,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: SPACING.md },
  wideMessage: { flexBasis: '80%' },
}));
