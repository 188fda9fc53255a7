import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { logFailure } from '@/utils/log';

export interface ToastContent {
  message: string;
  description?: string;
  onUndo?(): void;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

const WRITE_FAILURE_ADVICE = 'Nothing was changed. Check your phone’s free storage and try again.';
export const SAVE_FAILURE_MESSAGE = `Couldn’t save. ${WRITE_FAILURE_ADVICE}`;

let visibleToast: ToastContent | null = null;

export function getVisibleToast(): ToastContent | null {
  return visibleToast;
}

export function presentToast(toast: ToastContent): void {
  const { message, description, onUndo } = toast;
  visibleToast = toast;
  showMessage({
    ...toast,
    duration: description || onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => (visibleToast = null),
  });
  AccessibilityInfo.announceForAccessibility(`${message}. ${description ?? ''}`);
}

/** Returns a rejection handler that logs the error and shows `message`. */
export function reportFailure(
  message: string,
  description = WRITE_FAILURE_ADVICE,
): (error: unknown) => undefined {
  return (error) => {
    logFailure(message, error);
    presentToast({ message, description });
  };
}
