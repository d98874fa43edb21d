import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { addSessionEndListener } from '@/session/sessionStore';
import type { Tone } from '@/theme/tones';

import type { Action } from './Button';
import { playErrorHaptic } from './haptics';
import type { IconName } from './Icon';

type ToastOptions = { tone?: Tone; icon?: IconName; action?: Action };
export type ToastContent = ToastOptions & { id: number; message: string };

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let lastToastId = 0;

/** Confirms something that happened. The default look is a green check. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId, message } });
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  showToast(message, { tone: 'loss', icon: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

// An Undo left on screen would act for whoever signs in next.
addSessionEndListener(hideToast);
