import { NavigationContext } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, use, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ScreenScrollView } from './Screen';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** Drops a layout event that arrives after its row was removed, on which FlashList would throw. */
function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...props} />;
}

/**
 * Returns a key that changes when the list empties or refills under another screen. Its hidden rows
 * are measured with a height of 0, after which the same instance would draw no new row.
 */
function useRemountKey(isEmpty: boolean): number {
  const navigation = use(NavigationContext);
  const [previous, setPrevious] = useState({ isEmpty, key: 0 });
  if (previous.isEmpty !== isEmpty) {
    const isHidden = navigation?.isFocused() === false;
    setPrevious({ isEmpty, key: isHidden ? previous.key + 1 : previous.key });
  }
  return previous.key;
}

/**
 * A virtualized list of cards, for a `Screen` with `isScrollable={false}`. Rows are recycled, so a
 * row must not keep state about its item. Pass `ItemSeparatorComponent={null}` for `ListCardItem`s.
 */
export function List<Item>({ onRefresh, contentContainerStyle, ...props }: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const remountKey = useRemountKey(!props.data?.length);
  return (
    <FlashList
      key={remountKey}
      renderScrollComponent={ScreenScrollView}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  separator: { height: SPACING.md },
});
