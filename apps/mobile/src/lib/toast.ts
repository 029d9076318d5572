import { SECOND } from '@city-guide/contract/common/durations';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { toFailure } from './failure';

export type ToastKind = 'success' | 'error' | 'info';
export type ToastExtras = { detail?: string; undo?: () => void };

export function showToast(text: string, type: ToastKind = 'success', extras: ToastExtras = {}) {
  const seconds = extras.undo || type === 'info' ? 8 : 4;
  Toast.show({ type, text1: text, props: extras, visibilityTime: seconds * SECOND });
  AccessibilityInfo.announceForAccessibility([text, extras.detail].join(' ').trim());
}

/** For a failed action that has no place of its own on screen, such as a tap on a heart. */
export const showFailure = (error: unknown) => showToast(toFailure(error).message, 'error');
