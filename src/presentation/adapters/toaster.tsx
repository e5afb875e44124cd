import { ToastCard } from '@presentation/components/toast-card';
import type { Toaster, ToastMessage } from '@presentation/context/ui-adapters';
import { useOpenKeyboardHeight } from '@presentation/hooks/use-open-keyboard-height';
import { CONTROL_HEIGHT, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 8_000;
/** Clears the tallest footer, which has two rows of buttons. */
const FOOTER_CLEARANCE = 2 * CONTROL_HEIGHT + SPACING.huge;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader could still press its action.
  message: ({ props, isVisible, hide }: ToastConfigParams<ToastMessage>) =>
    isVisible && <ToastCard message={props} onDismiss={() => hide()} />,
};

function ToastOutlet(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized for it.
  const clearance = Math.max(FOOTER_CLEARANCE, useOpenKeyboardHeight() + SPACING.small);
  return <Toast config={TOAST_CONFIG} type="message" position="bottom" bottomOffset={insets.bottom + clearance} />;
}

export const toaster: Toaster = {
  Outlet: ToastOutlet,
  show: (message) =>
    Toast.show({ props: message, visibilityTime: message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS }),
};
