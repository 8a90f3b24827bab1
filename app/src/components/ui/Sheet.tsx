import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { IconButton } from './Button';
import { Row } from './Layout';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

const ENTRY_OFFSET = 48;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for content that scrolls by itself. The sheet is then full height, with no margin. */
  isScrollable?: boolean;
  /** Keeps the sheet open, so that the result of its request is shown. */
  isBusy?: boolean;
}

/** A bottom sheet that is open while it is mounted. Toasts appear under it: show errors inside. */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  isBusy = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);
  // A field under the sheet that keeps its focus reopens the keyboard when the sheet closes.
  useEffect(() => Keyboard.dismiss(), []);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = !isScrollable || contentHeight > viewportHeight + SPACING.sm;

  function requestClose() {
    if (!isBusy) onClose();
  }

  return (
    <SheetModal title={title} onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={[isScrollable && styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { paddingBottom: insets.bottom },
            entryStyle,
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="cardTitle" fill style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              isDisabled={isBusy}
              onPress={requestClose}
            />
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fullHeight}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
