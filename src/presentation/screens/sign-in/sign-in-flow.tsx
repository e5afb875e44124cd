import { useAppScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import type { SignInReason } from '@presentation/i18n/auth-messages';
import { useState, type ReactNode } from 'react';
import { AddressStep } from './address-step';
import { CodeStep } from './code-step';
import { NameStep } from './name-step';

type SignInStep = { name: 'address' } | { name: 'code'; resendAfterSeconds: number } | { name: 'displayName' };

interface SignInFlowProps {
  /** Absent after onboarding, where nothing has asked for an account and there is no screen to go back to. */
  readonly reason?: SignInReason;
  /** Called when the user is signed in or has chosen to continue without an account. */
  readonly onFinish: () => void;
}

export function SignInFlow({ reason, onFinish }: SignInFlowProps): ReactNode {
  const { auth } = useAppScope();
  const [step, setStep] = useState<SignInStep>({ name: 'address' });
  const [address, setAddress] = useState('');
  // The request outlives the code step: it signs the user in even if they go back while it is pending.
  const signInRequest = useRequest();

  function showCodeStep(sentAddress: string, resendAfterSeconds: number): void {
    signInRequest.clearError();
    setAddress(sentAddress);
    setStep({ name: 'code', resendAfterSeconds });
  }

  function submitCode(code: string): void {
    signInRequest.sendRequest(
      () => auth.signIn(address, code),
      ({ isNewUser }) => (isNewUser ? setStep({ name: 'displayName' }) : onFinish()),
    );
  }

  function restartWithAnotherAddress(): void {
    setAddress('');
    setStep({ name: 'address' });
  }

  switch (step.name) {
    case 'address':
      return <AddressStep reason={reason} initialAddress={address} onCodeSent={showCodeStep} onSkip={onFinish} />;
    case 'code':
      return (
        <CodeStep
          address={address}
          resendAfterSeconds={step.resendAfterSeconds}
          request={signInRequest}
          onSubmit={submitCode}
          onBack={() => setStep({ name: 'address' })}
        />
      );
    case 'displayName':
      return <NameStep address={address} onFinish={onFinish} onUseAnotherAddress={restartWithAnotherAddress} />;
  }
}
