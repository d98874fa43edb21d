const MAX_PREVIEW_LENGTH = 140;

/** Returns `text` on one line, cut at a word boundary when it has more than `maxLength` characters. */
export function createExcerpt(text: string, maxLength = MAX_PREVIEW_LENGTH): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  const start = characters.slice(0, maxLength - 1).join('');
  return `${start.replace(/[,.;:]? \S*$/, '')}…`;
}

/** Returns the start of an answer without its Markdown syntax. */
export function createAnswerPreview(markdown: string): string {
  return createExcerpt(
    markdown
      .replace(/^\s*(?:[-*>#]+|\d+\.)\s+/gm, '')
      .replace(/(?<!\\)\[((?:\\.|[^\]\\])*)\]\([^)]*\)/g, '$1')
      .replace(/\\(.)|[*_`]/g, '$1'),
  );
}
