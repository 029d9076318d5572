import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { toFailure } from './failure';

export function showToast(text: string, type: 'success' | 'error' = 'success') {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For a failed action that has no place of its own on screen, such as a tap on a heart. */
export const showFailure = (error: unknown) => showToast(toFailure(error).message, 'error');
