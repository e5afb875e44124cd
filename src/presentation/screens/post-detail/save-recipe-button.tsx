import type { Post } from '@domain/posts/post';
import { Button } from '@presentation/components/button';
import { ErrorText } from '@presentation/components/error-text';
import { useUserScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { useToast } from '@presentation/hooks/use-toast';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

export function SaveRecipeButton({ post }: { readonly post: Post }): ReactNode {
  const { savedRecipes } = useUserScope();
  const isSaved = useStore(savedRecipes, (state) => state.items.some(({ id }) => id === post.id));
  const request = useRequest();
  const { showToast } = useToast();
  const texts = messages.posts.savedRecipes;

  function toggleSaved(): void {
    if (isSaved) {
      request.sendRequest(() => savedRecipes.removeRecipe(post.id));
    } else {
      request.sendRequest(
        () => savedRecipes.saveRecipe(post),
        () => showToast(texts.saved),
      );
    }
  }

  return (
    <>
      <ErrorText text={request.error && describeError(request.error)} />
      <Button
        variant={isSaved ? 'secondary' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? texts.remove : texts.save}
        isBusy={request.isPending}
        onPress={toggleSaved}
      />
    </>
  );
}
