import { SIGN_IN_CODE_LENGTH } from '@domain/auth/sign-in-code';
import { CodeField } from '@presentation/components/code-field';
import { ErrorText } from '@presentation/components/error-text';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { SubmitButton } from '@presentation/components/submit-button';
import { useAndroidBack } from '@presentation/hooks/use-android-back';
import type { RequestState } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { ResendButton } from './resend-button';
import { StepIntroduction } from './step-introduction';

interface CodeStepProps {
  readonly address: string;
  readonly resendAfterSeconds: number;
  /** The state of the request that `onSubmit` starts. */
  readonly request: RequestState;
  readonly onSubmit: (code: string) => void;
  readonly onBack: () => void;
}

export function CodeStep({ address, resendAfterSeconds, request, onSubmit, onBack }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [isCodeIncomplete, setIsCodeIncomplete] = useState(false);
  const texts = messages.auth.code;
  const errorText = isCodeIncomplete ? texts.incomplete : request.error && describeError(request.error);
  useAndroidBack(onBack);

  function submitCode(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH) setIsCodeIncomplete(true);
    else onSubmit(digits);
  }

  function changeCode(digits: string): void {
    // The reply to the pending code would be shown for the edited one.
    if (request.isPending) return;
    // A seventh digit leaves the value unchanged, and must not spend another of the five attempts on it.
    if (digits === code) return;
    setCode(digits);
    setIsCodeIncomplete(false);
    request.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <Page
      header={<StackHeader onBack={onBack} />}
      footer={<SubmitButton label={texts.submit} request={request} onPress={() => submitCode(code)} />}
    >
      <StepIntroduction title={texts.title} description={texts.formatDescription(address)} />
      <CodeField
        label={texts.field}
        digitCount={SIGN_IN_CODE_LENGTH}
        value={code}
        onChange={changeCode}
        isInvalid={errorText !== null}
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorText text={errorText} />
      <ResendButton address={address} initialDelaySeconds={resendAfterSeconds} onResent={() => changeCode('')} />
    </Page>
  );
}
