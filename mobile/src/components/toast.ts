import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

import { addSessionEndListener } from '@/session/sessionStore';
import type { Tone } from '@/theme/tones';

import type { Action } from './Button';
import { playErrorHaptic } from './haptics';
import type { IconName } from './Icon';

export type ToastOptions = { tone?: Tone; icon?: IconName; action?: Action };

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

/** Confirms something that happened. The default look is a green check. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  showToast(message, { tone: 'loss', icon: 'error' });
}

// An Undo left on screen would act for whoever signs in next.
addSessionEndListener(Toast.hide);
