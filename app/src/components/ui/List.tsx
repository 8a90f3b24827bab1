import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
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
 * A virtualized list of cards, for a `Screen` with `isScrollable={false}`. Rows are recycled, so a
 * row must not keep state about its item. Pass `ItemSeparatorComponent={null}` for `ListCardItem`s.
 */
export function List<Item>({ onRefresh, contentContainerStyle, ...props }: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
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
