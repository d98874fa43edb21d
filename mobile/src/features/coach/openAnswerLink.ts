import type { Source } from '@keelson/core/api/coach';
import { isAppRoute, isLinkAllowed } from '@keelson/core/coach/links';
import { router, type Href } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { showErrorToast } from '@/components/toast';

/** Opens `url` if it is an app route or one of the answer's `sources`, and ignores it otherwise. */
export function openAnswerLink(url: string, sources: readonly Source[]): void {
  if (isAppRoute(url)) router.navigate(url as Href);
  else if (isLinkAllowed(url, sources)) {
    openBrowserAsync(url).catch(() => showErrorToast("Couldn't open that page"));
  }
}
