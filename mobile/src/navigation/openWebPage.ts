import { openBrowserAsync } from 'expo-web-browser';

import { showErrorToast } from '@/components/toast';

/** Opens `url` in the in-app browser. That fails on an Android phone without a browser. */
export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() => showErrorToast('Couldn’t open that page'));
}
