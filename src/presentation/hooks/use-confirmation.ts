import { useRef, useState } from 'react';

interface Confirmation {
  readonly openDialog: () => void;
  /** For a `ConfirmationDialog`. */
  readonly dialogProps: {
    readonly isVisible: boolean;
    readonly onClose: () => void;
    readonly onConfirm: () => void;
    readonly onHidden: () => void;
  };
}

/** Calls `onConfirmed` after the dialog has closed, so the action may navigate or unmount the dialog's owner. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const isConfirmedRef = useRef(false);
  return {
    openDialog: () => setIsVisible(true),
    dialogProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onConfirm: () => {
        isConfirmedRef.current = true;
        setIsVisible(false);
      },
      onHidden: () => {
        if (isConfirmedRef.current) onConfirmed();
        isConfirmedRef.current = false;
      },
    },
  };
}
