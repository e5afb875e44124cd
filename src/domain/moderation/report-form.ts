import { createOptionalTextSchema } from '@core/optional-text';
import * as v from 'valibot';
import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from './report';

export const reportDraftSchema = v.object({ reason: v.nullable(v.picklist(REPORT_REASONS)), comment: v.string() });

/** The input of the report sheet, valid or not. */
export type ReportDraft = Readonly<v.InferOutput<typeof reportDraftSchema>>;

export const EMPTY_REPORT_DRAFT: ReportDraft = { reason: null, comment: '' };

/** Validates a `ReportDraft`. */
export const reportContentSchema = v.object({
  reason: v.picklist(REPORT_REASONS),
  comment: createOptionalTextSchema(MAX_REPORT_COMMENT_LENGTH),
});

export type ReportContent = Readonly<v.InferOutput<typeof reportContentSchema>>;
