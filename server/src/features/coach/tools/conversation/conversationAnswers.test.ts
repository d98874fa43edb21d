import { isAppRoute } from '@keelson/core/coach/links';
import { expect, test } from 'vitest';

import { answerDistress } from './answerDistress';
import { findSpecificReply } from './specificReplies';

test.each([
  ['can i connect my broker', '/import'],
  ['how do i delete my chats', '/settings'],
  ['how do i delete my account', '/settings/delete-account'],
  ['how do i retake the risk quiz', '/settings/risk'],
  ['where do i update my debts', '/situation'],
  ['how do i add a stock', '/holding-editor'],
])('the help for "%s" links to %s', (question, expectedRoute) => {
  const [, route] = /\]\((\S+?)\)/.exec(findSpecificReply('app_help', question));

  expect([route, isAppRoute(route)]).toEqual([expectedRoute, true]);
});

test.each(['self_harm', 'debt_crisis', 'scam'])(
  'a second %s message gets new words and the same contacts',
  (kind) => {
    const first = answerDistress(kind);

    const second = answerDistress(kind, [{ question: { distress: kind }, cards: first.cards }]);

    expect(second.text).not.toBe(first.text);
    expect(second.cards).toEqual(first.cards);
  },
);
