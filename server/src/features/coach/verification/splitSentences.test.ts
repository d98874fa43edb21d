import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitSentences } from './splitSentences';

it('does not split inside a decimal number', () => {
  expect(splitSentences('**It is $1.50.** Next')).toEqual(['**It is $1.50.** ', 'Next']);
});

it('leaves a final full stop unfinished, since digits may follow it', () => {
  expect(splitSentences('It is $1.')).toEqual(['It is $1.']);
});

it("does not split inside a link's label", () => {
  expect(splitSentences('[Stop. Read](/glossary) now. ')).toEqual([
    '[Stop. Read](/glossary) now. ',
    '',
  ]);
});

it('loses no character', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'a1 .!\n[]*') });
  fc.assert(fc.property(textArbitrary, (text) => splitSentences(text).join('') === text));
});
