const LINK_PATTERN = /(?<!\\)\[((?:\\.|[^\]\\])*)\]\([^)]*\)/g;
const UNFINISHED_LINK_PATTERN = /(?<!\\)\[([^\]]*)(?:\](?:\([^)]*)?)?$/;

/** Returns an answer's `markdown` as it reads, without emphasis, link addresses or escapes. */
export function removeMarkdown(markdown: string): string {
  return markdown.replace(LINK_PATTERN, '$1').replace(/\\(.)|[*_`]/g, '$1');
}

/** Makes the start of an answer render as it will once complete: no stray `**` or `[`. */
export function closePartialMarkdown(markdown: string): string {
  const text = markdown.replace(UNFINISHED_LINK_PATTERN, '$1').trimEnd();
  const isBoldOpen = text.split('**').length % 2 === 0;
  if (!isBoldOpen) return text;
  return text.endsWith('**') ? text.slice(0, -2) : `${text}**`;
}
