import { expect, test } from 'vitest';

import { shortenRepeatedAnswer } from './repeatedAnswers';

function shortenAfter(earlierAnswer, text) {
  const figures = {
    amounts: [],
    rates: [],
    durations: [],
    ages: [],
    calendarYears: [],
    shareCounts: [],
  };
  const question = { ...figures, text: 'and now?', intent: 'quote', previous: {} };
  const result = { text, cards: [{ type: 'quote' }], followUps: [] };
  const exchanges = [{ question: 'first question', answer: earlierAnswer }];
  return shortenRepeatedAnswer({ question, result }, { exchanges }).text;
}

test('drops a sentence that the last answer gave', () => {
  expect(
    shortenAfter('**First.** You hold $500.', '**Second.** It rose 2%.\n\nYou hold $500.'),
  ).toBe('**Second.** It rose 2%.');
});

test('keeps a warning about stale prices', () => {
  const warning = 'I can’t get newer prices right now, so these figures are from 9:40 AM ET.';

  expect(shortenAfter(`**First.** ${warning}`, `**Second.** ${warning}`)).toContain(warning);
});

test('does not cut a sentence at an abbreviation', () => {
  const text = '**Second.** After that comes Martin Luther King Jr. Day, on Monday.';

  expect(shortenAfter('**First.** Next is Martin Luther King Jr. Day, on Monday.', text)).toBe(
    text,
  );
});

test('says so when nothing new is left', () => {
  const answer = '**It is at $50.** You hold $500.';

  expect(shortenAfter(answer, answer)).toMatch(
    /^\*\*It is at \$50\.\*\* I have nothing more specific/,
  );
});
