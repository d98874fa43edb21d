const READ_ONLY_PATH_PATTERN = /\/(users|tickers|funds|lessons)\/\w[\w.-]*/;

/**
 * The path that a `url` from outside the app may open. Other routes act on their parameters:
 * `/chat/new?question=` sends a message, and `/report` names whom to report.
 */
export function findLinkedPath(url: string): string | undefined {
  return READ_ONLY_PATH_PATTERN.exec(url)?.[0];
}

/** Called by the router for each link from the system. Null leaves the current screen as it is. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  return findLinkedPath(link.path) ?? (link.initial ? '/' : null);
}
