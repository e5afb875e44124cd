import { useAnnouncement } from '@presentation/hooks/use-announcement';
import type { ReactNode } from 'react';
import { AppText } from './app-text';

/** Shows and announces a validation or request error. It renders nothing without `text`. */
export function ErrorText({ text }: { readonly text: string | null | undefined }): ReactNode {
  useAnnouncement(text);
  return text ? (
    <AppText role="alert" color="danger">
      {text}
    </AppText>
  ) : null;
}
