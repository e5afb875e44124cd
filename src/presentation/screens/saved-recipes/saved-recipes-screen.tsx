import type { Post } from '@domain/posts/post';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { RefreshButton } from '@presentation/components/refresh-button';
import { RemoteList } from '@presentation/components/remote-list';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SavedRecipeRow } from './saved-recipe-row';

const SKELETON_ROW_HEIGHT = 88;

export function SavedRecipesScreen({ navigation }: StackScreenProps<'SavedRecipes'>): ReactNode {
  const { savedRecipes } = useUserScope();
  const state = useStore(savedRecipes);
  const { showUndoToast, showToastOnFailure } = useToast();
  // A row leaves the list before the server replies, and returns if the removal fails.
  const [pendingRemovalIds, setPendingRemovalIds] = useState<readonly string[]>([]);
  const visiblePosts = state.items.filter((post) => !pendingRemovalIds.includes(post.id));
  const texts = messages.posts.savedRecipes;

  useEffect(() => {
    void savedRecipes.refreshItems();
  }, [savedRecipes]);

  async function removeRecipe(post: Post): Promise<void> {
    setPendingRemovalIds((postIds) => [...postIds, post.id]);
    const result = await savedRecipes.removeRecipe(post.id);
    setPendingRemovalIds((postIds) => postIds.filter((postId) => postId !== post.id));
    showToastOnFailure(result);
    if (!result.ok) return;
    showUndoToast(
      texts.formatRemoved(post.dishName),
      () => void savedRecipes.saveRecipe(post).then(showToastOnFailure),
    );
  }

  return (
    <Page
      isScrollable={false}
      header={
        <StackHeader title={texts.title}>
          <RefreshButton onRefresh={savedRecipes.refreshItems} />
        </StackHeader>
      }
    >
      <RemoteList
        state={{ ...state, items: visiblePosts }}
        // The key stops FlashList from recycling a swiped-open row for another post.
        renderItem={(post) => <SavedRecipeRow key={post.id} post={post} onRemove={() => removeRecipe(post)} />}
        skeletonRowHeight={SKELETON_ROW_HEIGHT}
        onRefresh={savedRecipes.refreshItems}
        emptyView={
          <StatusView icon="bookmark-outline" title={texts.emptyTitle} description={texts.emptyDescription}>
            <Button label={texts.openFeed} onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })} />
          </StatusView>
        }
      />
    </Page>
  );
}
