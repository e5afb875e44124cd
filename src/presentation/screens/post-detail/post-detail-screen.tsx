import type { Post } from '@domain/posts/post';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { SuspensionNotice } from '@presentation/components/moderation/suspension-notice';
import { Page } from '@presentation/components/page';
import { PostDraftCard } from '@presentation/components/posts/post-draft-card';
import { RecipeView } from '@presentation/components/recipe/recipe-view';
import { ShareRecipeButton } from '@presentation/components/recipe/share-recipe-button';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AuthorActions } from './author-actions';
import { ModerationNotice } from './moderation-notice';
import { PostSummaryCard } from './post-summary-card';
import { ReaderActions } from './reader-actions';
import { SaveRecipeButton } from './save-recipe-button';

export function PostDetailScreen({ route, navigation }: StackScreenProps<'PostDetail'>): ReactNode {
  const { postId } = route.params;
  const { posts } = useUserScope();
  const post = useStore(posts, (state) => state.postsById[postId]);
  const texts = messages.posts.detail;

  // After a failure the screen keeps the copy that it was opened with.
  useEffect(() => {
    void posts.refreshPost(postId);
  }, [posts, postId]);

  if (post) return <PostPage post={post} />;
  return (
    <Page header={<StackHeader title={texts.title} />}>
      <StatusView icon="eye-off-outline" title={texts.unavailableTitle} description={texts.unavailableDescription}>
        <Button label={texts.leave} onPress={() => navigation.goBack()} />
      </StatusView>
    </Page>
  );
}

function PostPage({ post }: { readonly post: Post }): ReactNode {
  const { userId, publishing } = useUserScope();
  const draft = useStore(publishing, (state) => state.content.drafts.find(({ postId }) => postId === post.id));
  const { recipe } = post;
  const isVisible = post.status === 'visible';
  return (
    <Page
      header={
        <StackHeader title={messages.posts.detail.title}>
          {recipe && <ShareRecipeButton dishName={post.dishName} recipe={recipe} />}
          {post.authorId === userId ? <AuthorActions post={post} /> : isVisible && <ReaderActions post={post} />}
        </StackHeader>
      }
      footer={recipe && isVisible && <SaveRecipeButton post={post} />}
    >
      <ModerationNotice post={post} />
      {draft && (
        <>
          <SuspensionNotice />
          <PostDraftCard draft={draft} />
        </>
      )}
      <PostSummaryCard post={post} />
      {recipe && <RecipeView recipe={recipe} />}
    </Page>
  );
}
