import type { AppError } from '@core/app-error';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { ErrorText } from './error-text';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmationDialogProps extends Omit<SheetProps, 'footer'> {
  readonly description: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly isBusy?: boolean;
  readonly error?: AppError | null;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationDialog({
  description,
  confirmLabel,
  onConfirm,
  isBusy = false,
  error,
  children,
  ...sheetProps
}: ConfirmationDialogProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorText text={error && describeError(error)} />
          <ButtonRow>
            <Button variant="secondary" label={messages.common.cancel} onPress={sheetProps.onClose} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
          </ButtonRow>
        </>
      }
    >
      <AppText variant="lead">{description}</AppText>
      {children}
    </Sheet>
  );
}
