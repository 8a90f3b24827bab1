import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '../components/ui';
import { RADIUS, SPACING } from '../constants/theme';
import { createStyleHook } from '../contexts/ThemeContext';

const MAX_SHOWN_COUNT = 99;

interface TabItem {
  label: string;
  icon: LucideIcon;
  /** The number of items that wait for the user. Hidden when zero. */
  count?: number;
}

interface TabButtonProps extends TabItem {
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, count = 0, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('tabs.withCount', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} size={22} />
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="tabLabel" weight="bold" color="onPrimary" align="center">
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tabLabel"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  /** By route name. */
  items: Record<string, TabItem>;
}

export function TabBar({ items, state, navigation, insets }: TabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {Object.entries(items).map(([routeName, item]) => (
        <TabButton
          key={routeName}
          isSelected={state.routeNames[state.index] === routeName}
          onPress={() => navigation.navigate(routeName)}
          {...item}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm },
  // Android drops the corner radius of a view that gains its first background colour later.
  indicator: {
    width: 56,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  count: {
    position: 'absolute',
    top: -3,
    right: 2,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
