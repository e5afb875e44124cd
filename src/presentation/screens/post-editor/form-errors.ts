import { postFormValuesSchema, type PostFormIssue, type PostFormValues } from '@domain/posts/post-form';
import { messages } from '@presentation/i18n/messages';
import type { FieldErrors } from 'react-hook-form';
import * as v from 'valibot';

export type FieldName = keyof PostFormValues;

/** The schema lists the fields in the order of the screen. */
const FIELD_NAMES = v.keyof(postFormValuesSchema).options;

export function findFirstInvalidField(errors: FieldErrors<PostFormValues>): FieldName | undefined {
  return FIELD_NAMES.find((fieldName) => errors[fieldName]);
}

export function describeFieldError(error: { readonly message?: string | undefined } | undefined): string | undefined {
  return error && messages.postEditor.issues[error.message as PostFormIssue];
}
