import { deburr, randomInt } from 'es-toolkit';
import { englishDataset, RegExpMatcher } from 'obscenity';

const MAX_STEM_LENGTH = 14;
const DEFAULT_STEM = 'investor';
const RESERVED_HANDLE_PATTERN = /keelson|^(admin|coach|moderator|operator|support)$/;

const profanityMatcher = new RegExpMatcher(englishDataset.build());

/** A handle is the only text of one user that another can see. */
export function isHandleAllowed(handle: string): boolean {
  return (
    !RESERVED_HANDLE_PATTERN.test(handle) && !profanityMatcher.hasMatch(handle.replaceAll('_', ' '))
  );
}

/** Returns valid handles derived from `displayName`, the most readable first. */
export function listHandleCandidates(displayName: string): string[] {
  const slug = deburr(displayName)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^_|_$/g, '');
  const stem = slug.length >= 2 && isHandleAllowed(slug) ? slug : DEFAULT_STEM;
  const suffixes = [2, 3, 4, 5, 6].map((digitCount) =>
    randomInt(10 ** (digitCount - 1), 10 ** digitCount),
  );
  return [stem, ...suffixes.map((suffix) => `${stem}${suffix}`)].filter(
    (handle) => handle.length >= 3,
  );
}
