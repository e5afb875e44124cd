import type { PaginatedList, PaginatedListState } from '@application/paging/paginated-list';
import { USER_ROW_HEIGHT, UserRow } from '@presentation/components/moderation/user-row';
import { RemoteList } from '@presentation/components/remote-list';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ModeratedPostCard } from './moderated-post-card';

const SKELETON_CARD_HEIGHT = 360;

// The rows have keys, which stop FlashList from passing a pending request or an open dialog on to another item.

export function ModeratedPostList({ listName }: { readonly listName: 'reportedPosts' | 'hiddenPosts' }): ReactNode {
  const list = useUserScope().moderation[listName];
  const state = useRefreshedList(list);
  return (
    <RemoteList
      state={state}
      renderItem={(post) => <ModeratedPostCard key={post.id} post={post} />}
      skeletonRowHeight={SKELETON_CARD_HEIGHT}
      emptyView={<StatusView icon="shield-checkmark-outline" {...messages.moderation.queue.emptyStates[listName]} />}
      onRefresh={list.refreshItems}
      onLoadMore={list.loadMore}
    />
  );
}

export function SuspendedUserList(): ReactNode {
  const { suspendedUsers, setUserSuspended } = useUserScope().moderation;
  const state = useRefreshedList(suspendedUsers);
  const texts = messages.moderation.queue;
  return (
    <RemoteList
      state={state}
      renderItem={(user) => (
        <UserRow
          key={user.id}
          user={user}
          actionLabel={texts.reinstate}
          successText={texts.formatReinstated(user.displayName)}
          onAction={() => setUserSuspended(user.id, false)}
        />
      )}
      skeletonRowHeight={USER_ROW_HEIGHT}
      emptyView={<StatusView icon="people-outline" {...texts.emptyStates.suspendedUsers} />}
      onRefresh={suspendedUsers.refreshItems}
      onLoadMore={suspendedUsers.loadMore}
    />
  );
}

/** Refreshes `list` on mount, because a decision in one list adds an item to another. */
function useRefreshedList<Item>(list: PaginatedList<Item>): PaginatedListState<Item> {
  useEffect(() => {
    void list.refreshItems();
  }, [list]);
  return useStore(list);
}
