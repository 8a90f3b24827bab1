import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ComponentProps,
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useRefreshControl } from './useRefreshControl';

const FooterHeightContext = createContext(0);

/** A scroll view that keeps the focused field above the keyboard and the screen's footer. */
export function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the content, inside the screen margin. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a `List`. It then gets no margin. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Scrolls to the top when it changes, such as between the steps of a form. */
  scrollKey?: string | number;
}

/** The container of every screen. It handles safe areas, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  scrollKey,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
          {isScrollable ? (
            <ScreenScrollView
              key={scrollKey}
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScreenScrollView>
          ) : (
            children
          )}
        </View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
