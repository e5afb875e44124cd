import type { PublishAttempt } from '@application/posts/publishing-store';
import type { PostFormValues } from '@domain/posts/post-form';
import { Button } from '@presentation/components/button';
import { ErrorText } from '@presentation/components/error-text';
import { PublishStatus } from '@presentation/components/posts/publish-status';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useStore } from 'zustand';
import { describeFieldError, findFirstInvalidField } from './form-errors';

interface PublishFooterProps {
  readonly isNewPost: boolean;
  readonly attempt: PublishAttempt | undefined;
  readonly isDisabled: boolean;
  readonly onSubmit: () => void;
}

export function PublishFooter({ isNewPost, attempt, isDisabled, onSubmit }: PublishFooterProps): ReactNode {
  const storageError = useStore(useUserScope().publishing, (state) => state.storageError);
  const { errors } = useFormState<PostFormValues>();
  const invalidFieldName = findFirstInvalidField(errors);
  const texts = messages.postEditor;
  const submitLabel = isNewPost ? texts.publish : texts.saveChanges;
  return (
    <>
      {storageError && <ErrorText text={texts.draft.notStored} />}
      {invalidFieldName && <ErrorText text={describeFieldError(errors[invalidFieldName])} />}
      <PublishStatus attempt={attempt} />
      <Button
        label={attempt?.status === 'failed' ? messages.common.retry : submitLabel}
        isBusy={attempt?.status === 'pending'}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
