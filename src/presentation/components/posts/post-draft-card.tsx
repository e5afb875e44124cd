import { mayHaveCreatedPost, type PostDraft } from '@domain/posts/post-draft';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Card } from '@presentation/components/card';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { ErrorText } from '@presentation/components/error-text';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { usePublishDraft } from '@presentation/hooks/use-publish-draft';
import { useSuspensionText } from '@presentation/hooks/use-suspension-text';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostPhoto } from './post-photo';
import { PublishStatus } from './publish-status';

/** An unfinished or failed post or edit, with the actions that finish or discard it. */
export function PostDraftCard({ draft }: { readonly draft: PostDraft }): ReactNode {
  const navigation = useNavigation();
  const { publishing } = useUserScope();
  const { attempt, publishDraft } = usePublishDraft(draft);
  const isPending = attempt?.status === 'pending';
  const isSuspended = useSuspensionText() !== null;
  const discarding = useConfirmation(() => void publishing.discardDraft(draft));
  const texts = messages.postEditor.draft;
  const status = isPending ? texts.pending : describeDraft(draft);
  const dishName = draft.values.dishName.trim() || texts.untitled;

  function openEditor(): void {
    navigation.navigate('PostEditor', { postId: draft.postId });
  }

  const finishButton = draft.isSubmitted ? (
    <Button label={messages.common.retry} onPress={() => void publishDraft()} />
  ) : (
    <Button label={texts.resume} onPress={openEditor} />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${status}: ${dishName}`}
        accessibilityHint={texts.openHint}
        onPress={openEditor}
        style={styles.summary}
      >
        <PostPhoto photo={draft.values.photos[0]} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="accent">
            {status}
          </AppText>
          <AppText variant="subheading" numberOfLines={1}>
            {dishName}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="mutedText" />
      </Touchable>
      {isSuspended && attempt?.status === 'failed' ? (
        <ErrorText text={messages.moderation.suspension.title} />
      ) : (
        <PublishStatus attempt={attempt} />
      )}
      {!isPending && (
        <ButtonRow>
          <Button variant="secondary" label={texts.discard} onPress={discarding.openDialog} />
          {!isSuspended && finishButton}
        </ButtonRow>
      )}
      <ConfirmationDialog
        {...discarding.dialogProps}
        title={texts.discardTitle}
        description={describeDiscard(draft)}
        confirmLabel={texts.confirmDiscard}
      />
    </Card>
  );
}

function describeDraft({ isSubmitted, isNewPost }: PostDraft): string {
  const texts = messages.postEditor.draft;
  if (!isNewPost) return texts.edit;
  return isSubmitted ? texts.failed : texts.newPost;
}

function describeDiscard(draft: PostDraft): string {
  const texts = messages.postEditor.draft;
  if (!draft.isNewPost) return texts.discardEditDescription;
  return mayHaveCreatedPost(draft) ? texts.discardSentDescription : texts.discardDescription;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.control },
  texts: { flex: 1 },
});
