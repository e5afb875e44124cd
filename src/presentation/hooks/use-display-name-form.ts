import { failWith } from '@core/result';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import type { TextFieldProps } from '@presentation/components/text-field';
import { useOptionalUserScope } from '@presentation/context/app-context';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState } from 'react';
import * as v from 'valibot';
import { useRequest, type RequestState } from './use-request';

interface DisplayNameForm {
  readonly fieldProps: TextFieldProps;
  readonly request: RequestState;
  readonly submitName: () => void;
}

/** The field shows `currentName` until it is edited, and keeps the edited text until that is saved. */
export function useDisplayNameForm(currentName: string, onSaved: () => void): DisplayNameForm {
  const userScope = useOptionalUserScope();
  const request = useRequest();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const text = editedText ?? currentName;

  function changeText(newText: string): void {
    setEditedText(newText);
    setIsInvalid(false);
    request.clearError();
  }

  function submitName(): void {
    const name = v.safeParse(displayNameSchema, text);
    if (!name.success) {
      setIsInvalid(true);
      return;
    }
    request.sendRequest(
      async () => userScope?.profile.updateDisplayName(name.output) ?? failWith('unauthenticated'),
      () => {
        setEditedText(null);
        onSaved();
      },
    );
  }

  const fieldProps: TextFieldProps = {
    label: messages.auth.name.field,
    value: text,
    onChangeText: changeText,
    onSubmitEditing: submitName,
    errorText: isInvalid ? messages.auth.name.invalid : request.error && describeError(request.error),
    lengthLimit: MAX_DISPLAY_NAME_LENGTH,
    autoCapitalize: 'words',
    autoComplete: 'given-name',
    returnKeyType: 'done',
  };
  return { fieldProps, request, submitName };
}
