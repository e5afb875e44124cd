import { EMPTY_REPORT_DRAFT, reportContentSchema, type ReportDraft } from '@domain/moderation/report-form';
import type { Post } from '@domain/posts/post';
import { useUserScope } from '@presentation/context/app-context';
import { useRequest, type RequestState } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import * as v from 'valibot';
import { useOwnReport } from './use-own-report';

export interface ReportForm {
  readonly isSent: boolean;
  readonly draft: ReportDraft;
  readonly reasonErrorText: string | null;
  readonly commentErrorText: string | null;
  /** The first validation or request error, for the submit button. */
  readonly errorText: string | null;
  readonly request: RequestState;
  readonly changeDraft: (changes: Partial<ReportDraft>) => void;
  readonly submitReport: () => void;
}

/** The values live in the reports store, so closing the sheet loses nothing and needs no question. */
export function useReportForm(post: Post): ReportForm {
  const { reports } = useUserScope();
  const report = useOwnReport(post.id);
  const request = useRequest();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const texts = messages.moderation.report;

  const draft = report === 'sent' ? EMPTY_REPORT_DRAFT : report;
  const content = v.safeParse(reportContentSchema, draft);
  const invalidFields = isSubmitted && content.issues ? content.issues.map((issue) => v.getDotPath(issue)) : [];
  const reasonErrorText = invalidFields.includes('reason') ? texts.reasonRequired : null;
  const commentErrorText = invalidFields.includes('comment') ? texts.commentTooLong : null;

  function submitReport(): void {
    setIsSubmitted(true);
    Keyboard.dismiss();
    if (!content.success) return;
    request.sendRequest(
      () => reports.sendReport(post, content.output),
      () => AccessibilityInfo.announceForAccessibility(texts.sentNotice),
    );
  }

  return {
    isSent: report === 'sent',
    draft,
    reasonErrorText,
    commentErrorText,
    errorText: reasonErrorText ?? commentErrorText ?? (request.error && describeError(request.error)),
    request,
    changeDraft: (changes) => reports.saveDraft(post.id, changes),
    submitReport,
  };
}
