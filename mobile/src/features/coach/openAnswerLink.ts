import type { Source } from '@keelson/core/api/coach';
import { isAppRoute, isLinkAllowed } from '@keelson/core/coach/links';
import { router, type Href } from 'expo-router';

import { openWebPage } from '@/navigation/openWebPage';

/** The tabs are already under the chat, and pushing one would stack a second tab bar. */
const TAB_ROUTE_PATTERN = /^\/(?:portfolio|coach|research|community)(?:\?|$)/;

/** Opens `url` if it is an app route or one of the answer's `sources`, and ignores it otherwise. */
export function openAnswerLink(url: string, sources: readonly Source[]): void {
  if (!isLinkAllowed(url, sources)) return;
  if (TAB_ROUTE_PATTERN.test(url)) router.dismissTo(url as Href);
  else if (isAppRoute(url)) router.push(url as Href);
  else openWebPage(url);
}
