import { createTextRevealer } from './textRevealer';

const ANSWER = 'word '.repeat(40).trim();

async function collectFrames(isInstant) {
  const frames = [];
  const revealer = createTextRevealer(
    (text) => frames.push(text),
    () => isInstant,
  );
  revealer.setText(ANSWER);
  await revealer.waitUntilRevealed();
  return frames;
}

test('text that arrives at once appears in many frames of whole words', async () => {
  const frames = await collectFrames(false);
  expect(frames.length).toBeGreaterThan(10);
  expect(frames.filter((frame) => !frame.endsWith('word'))).toEqual([]);
  expect(frames.at(-1)).toBe(ANSWER);
});

test('instant mode shows the text in one frame', async () => {
  expect(await collectFrames(true)).toEqual([ANSWER]);
});
