import { expect, test } from 'vitest';

import { removeLeadingDefinition } from './passages';

test('a first sentence that defines the term is removed', () => {
  expect(removeLeadingDefinition('An **annuity** is a pension. It pays monthly.', 'annuity')).toBe(
    'It pays monthly.',
  );
});

test('a first sentence that only mentions the term is kept', () => {
  const text = 'An annuity suits cautious retirees. They get a fixed income.';

  expect(removeLeadingDefinition(text, 'annuity')).toBe(text);
});
