import { removeMarkdown } from '@keelson/core/coach/answerText';

const MAX_PREVIEW_LENGTH = 140;
const BLOCK_MARKER_PATTERN = /^ *(?:[-*>#]+|\d+\.) +/gm;

/** Returns `text` on one line, cut at a word boundary when it has more than `maxLength` characters. */
export function createExcerpt(text: string, maxLength = MAX_PREVIEW_LENGTH): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  if (characters.length <= maxLength) return characters.join('');
  const start = characters.slice(0, maxLength - 1).join('');
  return `${start.replace(/[,.;:]? \S*$/, '')}…`;
}

/** Returns the start of an answer without its Markdown syntax. */
export function createAnswerPreview(markdown: string): string {
  return createExcerpt(removeMarkdown(markdown.replace(BLOCK_MARKER_PATTERN, '')));
}
