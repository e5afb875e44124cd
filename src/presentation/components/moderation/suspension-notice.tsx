import { Notice } from '@presentation/components/notice';
import { useSuspensionText } from '@presentation/hooks/use-suspension-text';
import type { ReactNode } from 'react';

/** Renders nothing unless the user is suspended. */
export function SuspensionNotice(): ReactNode {
  const suspensionText = useSuspensionText();
  return suspensionText !== null && <Notice icon="pause-circle-outline" text={suspensionText} />;
}
