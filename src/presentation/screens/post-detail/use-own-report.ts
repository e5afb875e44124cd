import { EMPTY_REPORT_DRAFT, type ReportDraft } from '@domain/moderation/report-form';
import { useUserScope } from '@presentation/context/app-context';
import { useStore } from 'zustand';

export function useOwnReport(postId: string): ReportDraft | 'sent' {
  return useStore(useUserScope().reports, (state) => state.reportsByPostId[postId] ?? EMPTY_REPORT_DRAFT);
}
