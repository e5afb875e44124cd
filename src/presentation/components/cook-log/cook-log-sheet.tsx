import type { Result } from '@core/result';
import { findDish } from '@domain/dishes/catalogue/dishes';
import { createCookDetailsSchema, getMaximumCookDate, type CookDetails } from '@domain/journal/cook-entry';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { ErrorText } from '@presentation/components/error-text';
import { Sheet } from '@presentation/components/sheet';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { CookLogFields } from './cook-log-fields';
import { useSaveFeedback } from './use-save-feedback';

export type CookLogOutcome = 'saved' | 'deleted' | 'cancelled';

interface CookLogSheetProps {
  readonly dishId: string;
  readonly initialDetails: CookDetails;
  /** Shown below the note field. */
  readonly noteHint?: ReactNode;
  /** The toast after a save. */
  readonly savedText: string;
  readonly onSave: (details: CookDetails) => Promise<Result>;
  readonly onDelete?: () => Promise<Result>;
  /** Called after the exit animation. The parent unmounts the sheet here. */
  readonly onHidden: (outcome: CookLogOutcome) => void;
}

/** The form of one entry. It opens when it mounts, and closes only once its input is saved or discarded. */
export function CookLogSheet({
  dishId,
  initialDetails,
  noteHint,
  savedText,
  onSave,
  onDelete,
  onHidden,
}: CookLogSheetProps): ReactNode {
  const maximumDate = getMaximumCookDate(useCurrentDate(), initialDetails.cookedOn);
  const { control, handleSubmit } = useForm<CookDetails>({
    defaultValues: initialDetails,
    resolver: valibotResolver(createCookDetailsSchema(maximumDate)),
  });
  const { isDirty, errors } = useFormState({ control });
  const request = useRequest();
  const { trackSave, showFeedback } = useSaveFeedback(savedText);
  const [outcome, setOutcome] = useState<CookLogOutcome | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosing = outcome !== null;
  const texts = messages.journal.form;
  // An entry keeps its mood even if the catalogue no longer lists it for the dish.
  const moods = [...new Set([...(findDish(dishId)?.moods ?? []), initialDetails.mood])];

  function closeSheet(newOutcome: CookLogOutcome): void {
    Keyboard.dismiss();
    setOutcome(newOutcome);
  }

  function requestClose(): void {
    if (isClosing || request.isPending) return;
    if (isConfirmingDiscard) {
      setIsConfirmingDiscard(false);
    } else if (isDirty) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
      AccessibilityInfo.announceForAccessibility(texts.discardQuestion);
    } else {
      closeSheet('cancelled');
    }
  }

  function saveDetails(details: CookDetails): void {
    request.sendRequest(
      () => trackSave(() => onSave(details)),
      () => closeSheet('saved'),
    );
  }

  function reportOutcome(): void {
    if (outcome) onHidden(outcome);
    if (outcome === 'saved') showFeedback();
  }

  // The question replaces the footer, because the input should stay visible while the user decides.
  const discardQuestion = (
    <>
      <AppText variant="label">{texts.discardQuestion}</AppText>
      <ButtonRow>
        <Button variant="danger" label={texts.discard} onPress={() => closeSheet('cancelled')} />
        <Button variant="secondary" label={texts.keepEditing} onPress={() => setIsConfirmingDiscard(false)} />
      </ButtonRow>
    </>
  );

  const formActions = (
    <>
      <ErrorText
        text={Object.keys(errors).length > 0 ? texts.invalid : request.error && describeError(request.error)}
      />
      <ButtonRow>
        {onDelete && (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={texts.delete}
            isDisabled={isClosing}
            onPress={() => request.sendRequest(onDelete, () => closeSheet('deleted'))}
          />
        )}
        <Button
          label={messages.common.save}
          isBusy={request.isPending}
          isDisabled={isClosing}
          onPress={() => void handleSubmit(saveDetails)()}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      isVisible={!isClosing}
      title={messages.journal.formatDishName(dishId)}
      onClose={requestClose}
      onHidden={reportOutcome}
      footer={isConfirmingDiscard ? discardQuestion : formActions}
    >
      <CookLogFields control={control} dishId={dishId} moods={moods} maximumDate={maximumDate} noteHint={noteHint} />
    </Sheet>
  );
}
