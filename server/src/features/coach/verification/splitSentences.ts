const SENTENCE_END_PATTERN = /[.!?]+["'”’)*_]*\s+|\n+/g;
const OPEN_BRACKET_PATTERN = /(?<!\\)\[[^\]]*$/;

/** Splits `text` without losing a character. The last item is unfinished, and may be empty. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const sentence = text.slice(startIndex, match.index + match[0].length);
    // A link is checked as a whole, so a full stop inside its label ends nothing.
    if (OPEN_BRACKET_PATTERN.test(sentence)) continue;
    sentences.push(sentence);
    startIndex += sentence.length;
  }
  return [...sentences, text.slice(startIndex)];
}

/** Regroups streamed `fragments` into whole sentences. */
export async function* streamSentences(fragments: AsyncIterable<string>): AsyncGenerator<string> {
  let unfinished = '';
  for await (const fragment of fragments) {
    const sentences = splitSentences(unfinished + fragment);
    unfinished = sentences.pop() ?? '';
    yield* sentences;
  }
  if (unfinished) yield unfinished;
}
