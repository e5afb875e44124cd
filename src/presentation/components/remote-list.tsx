import type { ListItem, PaginatedListState } from '@application/paging/paginated-list';
import { isConnectionError, type AppError } from '@core/app-error';
import { useAppScope } from '@presentation/context/app-context';
import { useRefresh } from '@presentation/hooks/use-refresh';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useColors } from '@presentation/theme/use-colors';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from './button';
import { ErrorText } from './error-text';
import { ListRefreshControl } from './list-refresh-control';
import { Notice } from './notice';
import { SkeletonList } from './skeleton-list';
import { StatusView } from './status-view';

const SKELETON_ROW_COUNT = 3;

interface RemoteListProps<Item> {
  readonly state: PaginatedListState<Item>;
  readonly renderItem: (item: Item) => ReactNode;
  readonly skeletonRowHeight: number;
  /** Shown once the server has confirmed that there are no items. */
  readonly emptyView: ReactNode;
  /** Scrolls with the items. */
  readonly header?: ReactNode;
  readonly onRefresh: () => Promise<void>;
  readonly onLoadMore?: () => Promise<void>;
}

/** A list from the server with pull to refresh and its loading, empty, error and offline states. */
export function RemoteList<Item extends ListItem>({
  state: { items, isLoaded, pendingPage, failure },
  renderItem,
  skeletonRowHeight,
  emptyView,
  header,
  onRefresh,
  onLoadMore,
}: RemoteListProps<Item>): ReactNode {
  const colors = useColors();
  const isOnline = useStore(useAppScope().connection, (connection) => connection.isOnline);
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const firstPageError = failure?.page === 'first' ? failure.error : null;
  const refreshError: AppError | null = isOnline ? firstPageError : { code: 'offline' };

  function renderEmptyState(): ReactNode {
    if (refreshError) return <LoadErrorView error={refreshError} isRetrying={isRefreshing} onRetry={startRefresh} />;
    return isLoaded ? emptyView : <SkeletonList rowCount={SKELETON_ROW_COUNT} rowHeight={skeletonRowHeight} />;
  }

  function renderFooter(): ReactNode {
    if (pendingPage === 'next') return <ActivityIndicator aria-label={messages.common.loading} color={colors.accent} />;
    if (failure?.page !== 'next') return null;
    return (
      <>
        <ErrorText text={describeError(failure.error)} />
        <Button variant="secondary" label={messages.common.retry} onPress={() => void onLoadMore?.()} />
      </>
    );
  }

  return (
    <>
      {refreshError && items.length > 0 && (
        <View style={styles.row}>
          {isConnectionError(refreshError) ? (
            <Notice icon="cloud-offline-outline" text={messages.lists.offlineBanner} />
          ) : (
            <Notice icon="alert-circle-outline" text={describeError(refreshError)} />
          )}
        </View>
      )}
      <FlashList
        ref={listRef}
        testID="remote-list"
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={<>{header}</>}
        contentContainerStyle={styles.fill}
        ListEmptyComponent={<View style={[styles.row, styles.fill]}>{renderEmptyState()}</View>}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        refreshControl={<ListRefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
        onEndReached={() => void onLoadMore?.()}
        onEndReachedThreshold={1}
        // By default FlashList keeps the visible rows in place, which would leave a new first row off screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

interface LoadErrorViewProps {
  readonly error: AppError;
  readonly isRetrying: boolean;
  readonly onRetry: () => void;
}

function LoadErrorView({ error, isRetrying, onRetry }: LoadErrorViewProps): ReactNode {
  const isOffline = isConnectionError(error);
  return (
    <StatusView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? messages.common.offline : messages.lists.errorTitle}
      description={isOffline ? messages.lists.offlineDescription : describeError(error)}
    >
      <Button label={messages.common.retry} isBusy={isRetrying} onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap / 2 },
  fill: { flexGrow: 1 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
});
