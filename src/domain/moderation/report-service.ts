import type { Result } from '@core/result';
import type { ReportContent } from './report-form';

export interface ReportService {
  /** Fails with `forbidden` for a repeat, a suspended reporter, and a post that is hidden or deleted. */
  readonly createReport: (reporterId: string, postId: string, content: ReportContent) => Promise<Result>;
  /** True for a resolved report too. */
  readonly hasReported: (reporterId: string, postId: string) => Promise<Result<boolean>>;
}
