import { prepareAnswer } from '@keelson/server/features/coach/pipeline/prepareAnswer';
import { shortenRepeatedAnswer } from '@keelson/server/features/coach/pipeline/repeatedAnswers';
import { createRoutingHistory } from '@keelson/server/features/coach/pipeline/routingHistory';
import { inheritSubjects } from '@keelson/server/features/coach/understanding/inheritSubjects';
import { createQuestionRouter } from '@keelson/server/features/coach/understanding/questionRouter';

import type { TestServer } from './testServer';

const TURN_PATTERN = /^(\+ )?(\w+) (\w+) \| (.+)$/;
const STORED_TURN_COUNT = 8;

/**
 * Answers `turns` without the classifier, so that a test of a tool does not depend on routing, and
 * returns the last result. A turn is `intent topic | text`, with `+ ` before a follow-up.
 */
export async function answerRoutedThread(server: TestServer, ...turns: string[]) {
  return answerRoutedThreadAs(server, await server.createUser(), turns);
}

/** Like `answerRoutedThread`, for an existing `user`. */
export async function answerRoutedThreadAs(
  server: TestServer,
  user: { id: string },
  turns: string[],
) {
  const dependencies = { ...server.dependencies, ...server.services };
  const { parseText } = createQuestionRouter(dependencies);
  const history = { questions: [], turns: [], exchanges: [] };
  let result;
  for (const turn of turns) {
    const [, isFollowUp, intent, topic, text] = TURN_PATTERN.exec(turn);
    const route = { intent, topic };
    const parsed = await parseText(text);
    const previous = isFollowUp
      ? (await createRoutingHistory(history, text, parseText)).at(-1)
      : null;
    const question = {
      ...(previous ? inheritSubjects(parsed, route, previous) : parsed),
      ...route,
      previous,
      distress: null,
      clarificationChoices: [],
    };
    const attempt = { userId: user.id, usePortfolio: true, history };
    const { answeredQuestions } = await prepareAnswer(dependencies, attempt, [question]);
    result = shortenRepeatedAnswer(answeredQuestions[0], history);
    history.turns = [...history.turns, { question, cards: result.cards }].slice(-STORED_TURN_COUNT);
    history.questions.push(question);
    history.exchanges.push({ question: text, answer: result.text });
  }
  return result;
}
