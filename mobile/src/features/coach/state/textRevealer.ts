const TICK_INTERVAL_MS = 33;
const MIN_CHARACTERS_PER_TICK = 4;
/** Each tick shows this fraction of the backlog, so a whole answer takes about a second. */
const BACKLOG_FRACTION_PER_TICK = 0.08;

type TextRevealer = {
  /** `text` must start with the text that was set before. */
  setText: (text: string) => void;
  /** Resolves once all of the text is visible. */
  waitUntilRevealed: () => Promise<void>;
};

/** Paces text word by word, so that it flows whether it arrives at once or in sentences. */
export function createTextRevealer(
  onChange: (visibleText: string) => void,
  isInstant: () => boolean,
): TextRevealer {
  let text = '';
  let visibleLength = 0;
  let revealing = Promise.resolve();

  async function revealBacklog(): Promise<void> {
    while (visibleLength < text.length) {
      visibleLength = isInstant() ? text.length : getNextLength(text, visibleLength);
      onChange(text.slice(0, visibleLength));
      if (!isInstant()) await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    }
  }

  return {
    setText(newText) {
      text = newText;
      revealing = revealing.then(revealBacklog);
    },
    waitUntilRevealed: () => revealing,
  };
}

function getNextLength(text: string, visibleLength: number): number {
  const backlogStep = Math.ceil((text.length - visibleLength) * BACKLOG_FRACTION_PER_TICK);
  const wordEnd = text.indexOf(' ', visibleLength + Math.max(MIN_CHARACTERS_PER_TICK, backlogStep));
  return wordEnd === -1 ? text.length : wordEnd;
}
