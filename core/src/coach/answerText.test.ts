import { expect, it } from 'vitest';

import { closePartialMarkdown, removeMarkdown } from './answerText';

it('removeMarkdown keeps link labels and escaped characters', () => {
  expect(removeMarkdown('**Yes.** See [My plan](/coach) for 2 \\* 3')).toBe(
    'Yes. See My plan for 2 * 3',
  );
});

it.each([
  ['**Put it on ', '**Put it on**'],
  ['**Done.** Then **', '**Done.** Then '],
  ['See [My pl', 'See My pl'],
  ['See [My plan](/coa', 'See My plan'],
  ['See [My plan](/coach)', 'See [My plan](/coach)'],
])('closePartialMarkdown turns "%s" into "%s"', (markdown, expected) => {
  expect(closePartialMarkdown(markdown)).toBe(expected);
});
