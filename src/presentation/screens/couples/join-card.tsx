import type { Result } from '@core/result';
import { SESSION_CODE_LENGTH } from '@domain/couples/session';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { CodeField } from '@presentation/components/code-field';
import { ErrorText } from '@presentation/components/error-text';
import { extractCodeDigits } from '@presentation/components/extract-code-digits';
import { useUserScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { useSession } from '@presentation/hooks/use-session';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAllowedDishIds } from './use-allowed-dish-ids';

interface JoinCardProps {
  readonly invitationCode: string;
  readonly onJoined: () => void;
}

export function JoinCard({ invitationCode, onJoined }: JoinCardProps): ReactNode {
  const navigation = useNavigation();
  const { couples } = useUserScope();
  const session = useSession();
  const dishIds = useAllowedDishIds(null);
  const request = useRequest();
  const [code, setCode] = useState(extractCodeDigits(invitationCode, '', SESSION_CODE_LENGTH));
  const [hasIncompleteError, setHasIncompleteError] = useState(false);
  const texts = messages.couples.join;
  const errorText = hasIncompleteError ? texts.incomplete : request.error && describeError(request.error);
  const isComplete = code.length === SESSION_CODE_LENGTH;
  const isReplacingSession = isComplete && session?.isInProgress && !!session.partner && session.code !== code;

  // The last digit does not submit: a mistyped code could be a stranger's.
  function changeCode(digits: string): void {
    setCode(digits);
    setHasIncompleteError(false);
    request.clearError();
    if (digits.length === SESSION_CODE_LENGTH) Keyboard.dismiss();
  }

  function submitCode(): void {
    if (isComplete) request.sendRequest(joinSession);
    else setHasIncompleteError(true);
  }

  async function joinSession(): Promise<Result> {
    const result = await couples.joinSession(code, dishIds);
    if (!result.ok) return result;
    setCode('');
    onJoined();
    // CouplesEventListener opens the deck for a new partner, but a rejoin changes nothing that it observes.
    if (navigation.isFocused() && couples.getState().session?.partner) navigation.navigate('SwipeDeck');
    return result;
  }

  return (
    <Card>
      <AppText variant="subheading" role="heading" isCentered>
        {invitationCode === '' ? texts.title : texts.invitationTitle}
      </AppText>
      <CodeField
        label={texts.field}
        digitCount={SESSION_CODE_LENGTH}
        value={code}
        onChange={changeCode}
        onSubmitEditing={submitCode}
        isInvalid={errorText !== null}
        autoComplete="off"
      />
      <ErrorText text={errorText} />
      {isReplacingSession && (
        <AppText color="mutedText" isCentered>
          {texts.replacementWarning}
        </AppText>
      )}
      <Button
        variant={isComplete ? 'primary' : 'secondary'}
        icon="enter-outline"
        label={texts.submit}
        isBusy={request.isPending}
        onPress={submitCode}
      />
    </Card>
  );
}
