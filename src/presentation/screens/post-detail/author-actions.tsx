import type { Post } from '@domain/posts/post';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { IconButton } from '@presentation/components/icon-button';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function AuthorActions({ post }: { readonly post: Post }): ReactNode {
  const navigation = useNavigation();
  const { publishing } = useUserScope();
  const { showToast } = useToast();
  const texts = messages.posts.detail;

  const deletion = useConfirmation(() => {
    navigation.goBack();
    void publishing
      .deletePost(post)
      .then((outcome) => showToast(outcome === 'deleted' ? texts.deleted : texts.deletionQueued));
  });

  return (
    <>
      <IconButton
        icon="create-outline"
        label={texts.edit}
        onPress={() => navigation.navigate('PostEditor', { postId: post.id })}
      />
      <IconButton icon="trash-outline" label={texts.delete} onPress={deletion.openDialog} />
      <ConfirmationDialog
        {...deletion.dialogProps}
        title={texts.deleteTitle}
        description={texts.deleteDescription}
        confirmLabel={texts.confirmDelete}
      />
    </>
  );
}
