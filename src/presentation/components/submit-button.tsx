import { isConnectionError } from '@core/app-error';
import type { RequestState } from '@presentation/hooks/use-request';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { Button } from './button';

interface SubmitButtonProps {
  readonly label: string;
  readonly request: RequestState;
  readonly onPress: () => void;
}

/** The primary button of a request. It becomes Retry when the server was slow or unreachable. */
export function SubmitButton({ label, request: { error, isPending }, onPress }: SubmitButtonProps): ReactNode {
  const canRetry = error !== null && isConnectionError(error);
  return <Button label={canRetry ? messages.common.retry : label} isBusy={isPending} onPress={onPress} />;
}
