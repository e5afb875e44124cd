import type { PublishAttempt } from '@application/posts/publishing-store';
import type { PostDraft } from '@domain/posts/post-draft';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useStore } from 'zustand';
import { useToast } from './use-toast';

interface DraftPublisher {
  readonly attempt: PublishAttempt | undefined;
  /** Announces a success with a toast, also after the screen has closed. */
  readonly publishDraft: () => Promise<void>;
}

export function usePublishDraft(draft: PostDraft): DraftPublisher {
  const { publishing } = useUserScope();
  const { showToast } = useToast();
  const attempt = useStore(publishing, (state) => state.attempts[draft.id]);

  async function publishDraft(): Promise<void> {
    const result = await publishing.publishDraft(draft);
    if (result.ok) showToast(draft.isNewPost ? messages.postEditor.published : messages.postEditor.changesSaved);
  }

  return { attempt, publishDraft };
}
