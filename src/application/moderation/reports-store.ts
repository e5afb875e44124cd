import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import { failWith, succeed, type Result } from '@core/result';
import { AUTO_HIDE_REPORT_COUNT } from '@domain/moderation/report';
import {
  EMPTY_REPORT_DRAFT,
  reportDraftSchema,
  type ReportContent,
  type ReportDraft,
} from '@domain/moderation/report-form';
import type { ReportService } from '@domain/moderation/report-service';
import type { Post } from '@domain/posts/post';
import * as v from 'valibot';

export interface ReportsPorts {
  readonly reportService: ReportService;
}

interface ReportsState {
  /** A draft outlives its sheet and a restart. `sent` replaces it once the server has the report. */
  readonly reportsByPostId: Readonly<Record<string, ReportDraft | 'sent'>>;
}

/** The user's own reports. */
export interface ReportsStore extends ReadonlyStore<ReportsState> {
  readonly saveDraft: (postId: string, changes: Partial<ReportDraft>) => void;
  /** Succeeds for a repeat too, and fails with `post_not_found` for a post that was hidden or deleted meanwhile. */
  readonly sendReport: (post: Post, content: ReportContent) => Promise<Result>;
  /** Resolves with whether the user has reported the post, on this phone or another. */
  readonly refreshReport: (postId: string) => Promise<Result<boolean>>;
}

const reportsStateSchema = v.object({
  reportsByPostId: v.record(v.string(), v.union([reportDraftSchema, v.literal('sent')])),
});

export function createReportsStore(
  { userId, storage }: UserContext,
  { reportService }: ReportsPorts,
  posts: PostStore,
): ReportsStore {
  const store = createPersistedStore<ReportsState>(
    { storage, key: 'reports', schema: reportsStateSchema },
    { reportsByPostId: {} },
  );

  function setReport(postId: string, report: ReportDraft | 'sent'): void {
    store.setState(({ reportsByPostId }) => ({ reportsByPostId: { ...reportsByPostId, [postId]: report } }));
  }

  function saveDraft(postId: string, changes: Partial<ReportDraft>): void {
    const report = store.getState().reportsByPostId[postId] ?? EMPTY_REPORT_DRAFT;
    if (report !== 'sent') setReport(postId, { ...report, ...changes });
  }

  async function refreshReport(postId: string): Promise<Result<boolean>> {
    await store.hydration;
    if (store.getState().reportsByPostId[postId] === 'sent') return succeed(true);
    const hasReported = await reportService.hasReported(userId, postId);
    if (hasReported.ok && hasReported.value) setReport(postId, 'sent');
    return hasReported;
  }

  // The rules give one refusal for a repeat, as after a lost reply, and for a post that is no longer visible.
  async function interpretRefusal(postId: string): Promise<Result> {
    const hasReported = await refreshReport(postId);
    if (!hasReported.ok) return hasReported;
    return hasReported.value ? succeed() : failWith('post_not_found');
  }

  async function sendReport(post: Post, content: ReportContent): Promise<Result> {
    const result = await reportService.createReport(userId, post.id, content);
    if (!result.ok) return result.error.code === 'forbidden' ? interpretRefusal(post.id) : result;
    setReport(post.id, 'sent');
    // A trigger hides the post a moment later, and the lists have no listener that would notice.
    if (post.reportCount + 1 >= AUTO_HIDE_REPORT_COUNT) posts.removeFromLists(post.id);
    return result;
  }

  return { ...store, saveDraft, sendReport, refreshReport };
}
