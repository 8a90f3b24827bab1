import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { Button, List, type ListProps, Spinner } from '../ui';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Row> extends Omit<ListProps<Row>, 'ListEmptyComponent'> {
  /** Loads the pages. `data` is its items, or rows derived from them. */
  query: PagedQuery<unknown>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A `List` with every state of a paginated query, pull to refresh and loading on scroll. */
export function PagedList<Row>({ query, emptyState, skeleton, ...listProps }: PagedListProps<Row>) {
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const canFetchNextPage = hasNextPage && !isFetching && !isError;
  const isComplete = data !== undefined && !hasNextPage;

  // A search filters pages after loading, and an empty list raises no onEndReached.
  const isEmpty = listProps.data?.length === 0;
  useEffect(() => {
    if (isEmpty && canFetchNextPage) void fetchNextPage();
  }, [canFetchNextPage, fetchNextPage, isEmpty]);

  return (
    <List
      onRefresh={query.refetch}
      onEndReached={() => {
        if (canFetchNextPage) void fetchNextPage();
      }}
      ListEmptyComponent={
        <View style={styles.empty}>
          {isComplete ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        hasNextPage && !isEmpty ? (
          <View style={styles.footer}>
            {isFetching ? (
              <Spinner />
            ) : (
              <Button
                variant="link"
                label={t('common.showMore')}
                onPress={() => void fetchNextPage()}
              />
            )}
          </View>
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  footer: { justifyContent: 'center', minHeight: 64, paddingTop: SPACING.md },
});
