import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ErrorText } from '@presentation/components/error-text';
import { useAppScope, useUiAdapters } from '@presentation/context/app-context';
import { useRemainingSeconds } from '@presentation/hooks/use-remaining-seconds';
import { useRequest } from '@presentation/hooks/use-request';
import { useToast } from '@presentation/hooks/use-toast';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { millisecondsInSecond } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';

interface ResendButtonProps {
  readonly address: string;
  readonly initialDelaySeconds: number;
  readonly onResent: () => void;
}

export function ResendButton({ address, initialDelaySeconds, onResent }: ResendButtonProps): ReactNode {
  const { auth } = useAppScope();
  const { clock } = useUiAdapters();
  const { showToast } = useToast();
  const { isPending, error, sendRequest } = useRequest();
  const getDeadlineMs = (delaySeconds: number): number => clock.getTimeMs() + delaySeconds * millisecondsInSecond;
  const [deadlineMs, setDeadlineMs] = useState(() => getDeadlineMs(initialDelaySeconds));
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const texts = messages.auth.code;

  function resendCode(): void {
    sendRequest(
      () => auth.requestCode(address),
      ({ resendAfterSeconds }) => {
        setDeadlineMs(getDeadlineMs(resendAfterSeconds));
        showToast(texts.resent);
        onResent();
      },
    );
  }

  if (remainingSeconds > 0) {
    return (
      <AppText color="mutedText" isCentered>
        {texts.formatResendCountdown(remainingSeconds)}
      </AppText>
    );
  }
  return (
    <>
      <Button variant="text" label={texts.resend} isBusy={isPending} onPress={resendCode} />
      <ErrorText text={error && describeError(error)} />
    </>
  );
}
