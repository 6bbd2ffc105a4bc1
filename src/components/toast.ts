import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { formatNumber } from '@/domain/formatting';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import { ItemLimitError } from '@/store/errors';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function getSaveFailureMessage(error: unknown): string {
  return error instanceof ItemLimitError
    ? `Stockdays holds up to ${formatNumber(MAX_ITEM_COUNT)} items. Delete some first.`
    : 'Could not save — storage full?';
}

/** The rejection handler for store actions. */
export function reportSaveFailure(error: unknown): void {
  showErrorToast(getSaveFailureMessage(error));
}
