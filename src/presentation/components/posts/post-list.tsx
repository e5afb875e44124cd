import type { PaginatedList } from '@application/paging/paginated-list';
import type { Post } from '@domain/posts/post';
import { SuspensionNotice } from '@presentation/components/moderation/suspension-notice';
import { RemoteList } from '@presentation/components/remote-list';
import { useUserScope } from '@presentation/context/app-context';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PostDraftCard } from './post-draft-card';
import { PostCard } from './post-card';

const SKELETON_CARD_HEIGHT = 300;

interface PostListProps {
  readonly list: PaginatedList<Post>;
  readonly emptyView: ReactNode;
}

/** The user's drafts, followed by the posts of `list`. */
export function PostList({ list, emptyView }: PostListProps): ReactNode {
  const state = useStore(list);
  return (
    <RemoteList
      state={state}
      renderItem={(post) => <PostCard post={post} />}
      skeletonRowHeight={SKELETON_CARD_HEIGHT}
      header={<DraftRows />}
      emptyView={emptyView}
      onRefresh={list.refreshItems}
      onLoadMore={list.loadMore}
    />
  );
}

function DraftRows(): ReactNode {
  const drafts = useStore(useUserScope().publishing, (state) => state.content.drafts);
  if (drafts.length === 0) return null;
  return (
    <View style={styles.drafts}>
      <SuspensionNotice />
      {drafts.map((draft) => (
        <PostDraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drafts: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap / 2 },
});
