import type { Post } from '@domain/posts/post';
import { Notice } from '@presentation/components/notice';
import { useUiAdapters, useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useOwnReport } from './use-own-report';

/** Tells a reader that their report arrived, and an author why their post is hidden. */
export function ModerationNotice({ post: { id, authorId, hiddenReason } }: { readonly post: Post }): ReactNode {
  const { userId } = useUserScope();
  const { contactEmail } = useUiAdapters();
  const isReported = useOwnReport(id) === 'sent';

  if (isReported) return <Notice icon="flag-outline" text={messages.moderation.report.sentNotice} />;
  if (authorId !== userId || hiddenReason === null) return null;
  const { description } = messages.posts.hiddenStates[hiddenReason];
  const appeal = messages.moderation.formatAppeal(contactEmail);
  return (
    <Notice icon="eye-off-outline" text={hiddenReason === 'moderator' ? `${description} ${appeal}` : description} />
  );
}
