import type { Post } from '@domain/posts/post';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { IconButton } from '@presentation/components/icon-button';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { useRequest } from '@presentation/hooks/use-request';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ReportPostSheet } from './report-post-sheet';
import { useOwnReport } from './use-own-report';

/** The flag on another user's post. It opens the report sheet, which leads on to blocking the author. */
export function ReaderActions({ post }: { readonly post: Post }): ReactNode {
  const navigation = useNavigation();
  const { reports, blocks } = useUserScope();
  const { showUndoToast, showToastOnFailure } = useToast();
  const isReported = useOwnReport(post.id) === 'sent';
  const { id: postId, authorId, authorName } = post;
  const texts = messages.moderation.blocking;

  const blockRequest = useRequest();
  const blockDialog = useConfirmation(() => {
    navigation.goBack();
    showUndoToast(texts.formatBlocked(authorName), () => void blocks.unblockUser(authorId).then(showToastOnFailure));
  });
  // iOS presents the second sheet only after the first one has closed.
  const reportSheet = useConfirmation(blockDialog.openDialog);
  const { onConfirm: switchToBlockDialog, ...reportSheetProps } = reportSheet.dialogProps;

  useEffect(() => {
    void reports.refreshReport(postId);
  }, [reports, postId]);

  function blockAuthor(): void {
    blockRequest.sendRequest(
      () => blocks.blockUser({ id: authorId, displayName: authorName }),
      blockDialog.dialogProps.onConfirm,
    );
  }

  function cancelBlocking(): void {
    if (blockRequest.isPending) return;
    blockRequest.clearError();
    blockDialog.dialogProps.onClose();
  }

  return (
    <>
      <IconButton
        icon={isReported ? 'flag' : 'flag-outline'}
        label={messages.moderation.report.open}
        onPress={reportSheet.openDialog}
      />
      <ReportPostSheet {...reportSheetProps} post={post} onBlock={switchToBlockDialog} />
      <ConfirmationDialog
        {...blockDialog.dialogProps}
        title={texts.blockTitle}
        description={texts.formatBlockDescription(authorName)}
        confirmLabel={texts.confirmBlock}
        isBusy={blockRequest.isPending}
        error={blockRequest.error}
        onConfirm={blockAuthor}
        onClose={cancelBlocking}
      />
    </>
  );
}
