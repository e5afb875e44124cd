import type { ModeratedPost } from '@domain/moderation/moderation-service';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { useRequestWithToast } from '@presentation/hooks/use-request-with-toast';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ModerationActions({ post }: { readonly post: ModeratedPost }): ReactNode {
  const { moderation } = useUserScope();
  const texts = messages.moderation.queue;
  const restoring = useRequestWithToast(() => moderation.moderatePost(post.id, 'restore'), texts.restored);
  const hiding = useRequestWithToast(() => moderation.moderatePost(post.id, 'hide'), texts.hidden);
  return (
    <View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={post.status === 'visible' ? texts.keep : texts.restore}
          isBusy={restoring.isPending}
          onPress={restoring.sendRequest}
        />
        {post.hiddenReason !== 'moderator' && (
          <Button icon="eye-off-outline" label={texts.hide} isBusy={hiding.isPending} onPress={hiding.sendRequest} />
        )}
      </ButtonRow>
      <SuspendAuthorButton post={post} />
    </View>
  );
}

function SuspendAuthorButton({ post }: { readonly post: ModeratedPost }): ReactNode {
  const { userId, moderation } = useUserScope();
  const { authorId, authorName, isAuthorSuspended } = post;
  const texts = messages.moderation.queue;
  const suspending = useRequestWithToast(
    () => moderation.setUserSuspended(authorId, true),
    texts.formatSuspended(authorName),
  );
  const confirmation = useConfirmation(suspending.sendRequest);
  return (
    <>
      <Button
        variant="text"
        icon="pause-circle-outline"
        label={isAuthorSuspended ? texts.authorSuspended : texts.suspend}
        isBusy={suspending.isPending}
        isDisabled={isAuthorSuspended || authorId === userId}
        onPress={confirmation.openDialog}
      />
      <ConfirmationDialog
        {...confirmation.dialogProps}
        title={texts.suspendTitle}
        description={texts.formatSuspendDescription(authorName)}
        confirmLabel={texts.confirmSuspend}
      />
    </>
  );
}
