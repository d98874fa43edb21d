import type { Source } from '@keelson/core/api/coach';
import { isLinkAllowed } from '@keelson/core/coach/links';

const INLINE_LINK_PATTERN = /(?<![!\\])\[((?:\\.|[^[\]\\])*)\]\(([^()\s]+)\)/g;
const WEB_ADDRESS_PATTERN = /(?:\b[a-z][a-z\d+.-]{0,20}:\/\/|\bwww\.)[^\s()]*/gi;
const DOMAIN_PATTERN = /\b(?:[a-z\d-]+\.)+[a-z]{2,}\b/gi;

const FORBIDDEN_PATTERNS = {
  image: /!\[/,
  inlineLink: /\]\(/,
  referenceLink: /\]\[|^\s*\[[^\]]*\]:/m,
  htmlTagOrAutolink: /<[a-z/!?]/i,
  characterReference: /&#?\w+;/,
  webAddress: /:\/\/|\bwww\./i,
};

/**
 * Whether a language model's `markdown` is free of images, HTML and foreign addresses. A bare
 * domain passes only if it is a government site or appears in one of the `sources`' addresses.
 */
export function isMarkdownAllowed(markdown: string, sources: Source[]): boolean {
  const text = markdown.replace(INLINE_LINK_PATTERN, (link, label: string, url: string) =>
    isLinkAllowed(url, sources) ? label : link,
  );
  if (Object.values(FORBIDDEN_PATTERNS).some((pattern) => pattern.test(text))) return false;
  return (text.toLowerCase().match(DOMAIN_PATTERN) ?? []).every(
    (domain) => domain.endsWith('.gov') || sources.some(({ url }) => hasHost(url, domain)),
  );
}

/** A tool escapes the Markdown of a headline, but an address in it would still show as text. */
export function removeForeignAddresses(markdown: string, sources: Source[]): string {
  return markdown.replace(WEB_ADDRESS_PATTERN, (url) => (isLinkAllowed(url, sources) ? url : '…'));
}

function hasHost(url: string | null, domain: string): boolean {
  const hostname = URL.parse(url ?? '')?.hostname;
  return hostname === domain || hostname === `www.${domain}`;
}
