import type { PublishAttempt } from '@application/posts/publishing-store';
import { AppText } from '@presentation/components/app-text';
import { ErrorText } from '@presentation/components/error-text';
import { ProgressBar } from '@presentation/components/progress-bar';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The progress of a running attempt, or the reason for a failed one. */
export function PublishStatus({ attempt }: { readonly attempt: PublishAttempt | undefined }): ReactNode {
  if (attempt?.status === 'failed') return <ErrorText text={describeError(attempt.error)} />;
  if (attempt?.status !== 'pending') return null;

  const { uploadedPhotoCount, photoCount } = attempt;
  const { formatUploadProgress, writingPost } = messages.postEditor;
  const text = uploadedPhotoCount < photoCount ? formatUploadProgress(uploadedPhotoCount + 1, photoCount) : writingPost;
  // Writing the post is one more step, and the running step counts as half done.
  const progress = (uploadedPhotoCount + 0.5) / (photoCount + 1);
  return (
    <View accessible role="progressbar" aria-label={text} aria-live="polite" style={styles.status}>
      <AppText color="mutedText">{text}</AppText>
      <ProgressBar progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.tiny } });
