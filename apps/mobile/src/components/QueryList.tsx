import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { retryFailed, type QueryResult } from '@/hooks/useFreshness';
import { useReadingPlace } from '@/hooks/useReadingPlace';
import { palette, space } from '@/theme';

import { ActionButton } from './ActionButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { KeepFresh, NotLoaded, shownData } from './Loadable';

// Enough for the last row to scroll clear of a floating button.
const END_SPACE = 88;

type Props<Data, Item> = {
  query: QueryResult<Data>;
  /** `pageItems` for an infinite query. */
  items: (data: Data) => Item[];
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  columns?: number;
  maxAgeMs?: number;
  onRefresh?: () => void;
};

/** A recycled list of a query's items, with paging, pull-to-refresh and every loading state. */
export function QueryList<Data, Item extends { id: string | number }>(props: Props<Data, Item>) {
  const { query, items, renderItem, empty, header, columns = 1, maxAgeMs, onRefresh } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const data = shownData(query);
  const [refreshing, setRefreshing] = useState(false);
  const latest = data === undefined ? [] : items(data);
  // After a failure the retries are paced, and the list does not add its own.
  const loadMore = () => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage?.();
  const { list, rows, notePlace } = useReadingPlace(query, latest, loadMore);

  async function refresh() {
    setRefreshing(true);
    onRefresh?.();
    await query.refetch({ refetchCachedPages: false });
    setRefreshing(false);
  }

  const more =
    query.error && !query.isFetching ? (
      <ActionButton small kind="secondary" label={t('retry')} onPress={() => retryFailed(query)} />
    ) : (
      <ActivityIndicator aria-label={t('loadingMore')} color={palette.link} />
    );

  return (
    <>
      <KeepFresh query={query} maxAgeMs={maxAgeMs} />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => <View style={look.cell}>{renderItem(item)}</View>}
        numColumns={columns}
        ListHeaderComponent={header ? <View style={look.cell}>{header}</View> : null}
        ListEmptyComponent={
          <View style={look.cell}>
            {data === undefined ? <NotLoaded query={query} /> : <EmptyState {...empty} />}
          </View>
        }
        ListFooterComponent={
          data !== undefined && query.hasNextPage ? <View style={look.cell}>{more}</View> : null
        }
        onScroll={notePlace}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        refreshing={refreshing}
        onRefresh={query.isUninitialized ? undefined : refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{
          paddingHorizontal: space.gutter - HALF_GAP,
          paddingBottom: bottom + END_SPACE,
        }}
      />
    </>
  );
}

const HALF_GAP = space.md / 2;

const look = StyleSheet.create({ cell: { paddingHorizontal: HALF_GAP, paddingBottom: space.md } });
