import type { Result } from '@core/result';
import { useUiAdapters } from '@presentation/context/app-context';
import type { ToastMessage } from '@presentation/context/ui-adapters';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { AccessibilityInfo } from 'react-native';

interface ToastActions {
  readonly showToast: (text: string) => void;
  readonly showUndoToast: (text: string, onUndo: () => void) => void;
  /** Shows nothing for a successful `result`. */
  readonly showToastOnFailure: (result: Result<unknown>) => void;
}

/** A toast is drawn under an open sheet, so a sheet shows its own errors with `ErrorText`. */
export function useToast(): ToastActions {
  const { toaster } = useUiAdapters();

  function showMessage(message: ToastMessage): void {
    toaster.show(message);
    AccessibilityInfo.announceForAccessibility(message.text);
  }

  return {
    showToast: (text) => showMessage({ text }),
    showUndoToast: (text, onUndo) => showMessage({ text, action: { label: messages.common.undo, onPress: onUndo } }),
    showToastOnFailure: (result) => {
      if (!result.ok) showMessage({ text: describeError(result.error) });
    },
  };
}
