import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { NewPostButton } from '@presentation/components/posts/new-post-button';
import { PostList } from '@presentation/components/posts/post-list';
import { RefreshButton } from '@presentation/components/refresh-button';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useEffect, type ReactNode } from 'react';

export function MyPostsScreen({ navigation }: StackScreenProps<'MyPosts'>): ReactNode {
  const { myPosts } = useUserScope();
  const texts = messages.posts.myPosts;

  useEffect(() => {
    void myPosts.refreshItems();
  }, [myPosts]);

  return (
    <Page
      isScrollable={false}
      header={
        <StackHeader title={texts.title}>
          <RefreshButton onRefresh={myPosts.refreshItems} />
          <NewPostButton variant="plain" />
        </StackHeader>
      }
    >
      <PostList
        list={myPosts}
        emptyView={
          <StatusView icon="camera-outline" title={texts.emptyTitle} description={texts.emptyDescription}>
            <Button
              label={messages.posts.feed.publishFirst}
              onPress={() => navigation.navigate('PostEditor', { postId: null })}
            />
          </StatusView>
        }
      />
    </Page>
  );
}
