import { TermsLink } from '@presentation/components/about/terms-link';
import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { SubmitButton } from '@presentation/components/submit-button';
import { TextField } from '@presentation/components/text-field';
import { useAppScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import type { SignInReason } from '@presentation/i18n/auth-messages';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SignInCover } from './sign-in-cover';
import { StepIntroduction } from './step-introduction';

interface AddressStepProps {
  readonly reason: SignInReason | undefined;
  readonly initialAddress: string;
  readonly onCodeSent: (address: string, resendAfterSeconds: number) => void;
  readonly onSkip: () => void;
}

export function AddressStep({ reason, initialAddress, onCodeSent, onSkip }: AddressStepProps): ReactNode {
  const { auth } = useAppScope();
  const request = useRequest();
  const [text, setText] = useState(initialAddress);
  const [isAddressMissing, setIsAddressMissing] = useState(false);
  const texts = messages.auth.address;

  function changeText(newText: string): void {
    setText(newText);
    setIsAddressMissing(false);
    request.clearError();
  }

  function submitAddress(): void {
    const address = text.trim();
    if (address === '') {
      setIsAddressMissing(true);
      return;
    }
    // KeyboardAvoidingView misses a keyboard that is already open when it mounts, as the code step's would.
    Keyboard.dismiss();
    request.sendRequest(
      () => auth.ensureCodeSent(address),
      ({ resendAfterSeconds }) => onCodeSent(address, resendAfterSeconds),
    );
  }

  return (
    <Page
      header={reason && <StackHeader />}
      footer={
        <>
          <SubmitButton label={texts.submit} request={request} onPress={submitAddress} />
          {!reason && <Button variant="text" label={texts.skip} onPress={onSkip} />}
        </>
      }
    >
      <SignInCover />
      <StepIntroduction
        title={texts.title}
        description={reason ? `${messages.auth.reasons[reason].description} ${texts.description}` : texts.description}
      />
      <TextField
        label={texts.field}
        placeholder={texts.placeholder}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitAddress}
        errorText={isAddressMissing ? texts.required : request.error && describeError(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <TermsLink />
    </Page>
  );
}
