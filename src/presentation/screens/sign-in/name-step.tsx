import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Notice } from '@presentation/components/notice';
import { Page } from '@presentation/components/page';
import { SubmitButton } from '@presentation/components/submit-button';
import { TextField } from '@presentation/components/text-field';
import { useAppScope } from '@presentation/context/app-context';
import { useDisplayNameForm } from '@presentation/hooks/use-display-name-form';
import { useRequest } from '@presentation/hooks/use-request';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { StepIntroduction } from './step-introduction';

interface NameStepProps {
  readonly address: string;
  readonly onFinish: () => void;
  /** Called once the new account is discarded. */
  readonly onUseAnotherAddress: () => void;
}

export function NameStep({ address, onFinish, onUseAnotherAddress }: NameStepProps): ReactNode {
  const { auth } = useAppScope();
  const { fieldProps, request, submitName } = useDisplayNameForm('', onFinish);
  const discardRequest = useRequest();
  const texts = messages.auth.name;
  return (
    <Page
      footer={
        !discardRequest.isPending && (
          <ButtonRow>
            <Button variant="secondary" label={texts.skip} onPress={onFinish} />
            <SubmitButton label={texts.submit} request={request} onPress={submitName} />
          </ButtonRow>
        )
      }
    >
      <StepIntroduction title={texts.title} description={texts.description} />
      <TextField {...fieldProps} />
      <Notice text={texts.formatNewProfileNotice(address)} />
      <Button
        variant="text"
        label={texts.useAnotherAddress}
        isBusy={discardRequest.isPending}
        onPress={() => discardRequest.sendRequest(auth.discardNewAccount, onUseAnotherAddress)}
      />
    </Page>
  );
}
