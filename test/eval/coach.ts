import { createQuestionRouter } from '@keelson/server/features/coach/understanding/questionRouter';
import { uniq, xor } from 'es-toolkit';

import { startTestServer, type TestServer } from '../support/testServer';
import { type LabelledQuestion, readLabelledQuestions } from './labelledQuestions';
import type { Score } from './score';

type Outcome = {
  expected: LabelledQuestion;
  actual: { intent: string; symbols: string[]; lessonSlug: string | undefined };
};

/** Scores routing and lesson retrieval against the sample instruments and the tracked funds. */
export async function evaluateCoach(dataDirectory: string): Promise<Score[]> {
  const server = await startTestServer();
  try {
    const outcomes = await routeQuestions(server, readLabelledQuestions(dataDirectory));
    return [scoreIntents(outcomes), scoreSymbols(outcomes), scoreLessons(outcomes)];
  } finally {
    await server.stop();
  }
}

async function routeQuestions(
  { clock, services }: TestServer,
  questions: LabelledQuestion[],
): Promise<Outcome[]> {
  const { routeMessage } = createQuestionRouter({ clock, ...services });
  const findLessonSlug = (text: string, previousSlug?: string) =>
    services.lessons.retrieveLessons(text, previousSlug).matches[0]?.slug;

  const outcomes: Outcome[] = [];
  for (const expected of questions) {
    const history = expected.previous_question
      ? await routeMessage(expected.previous_question, [])
      : [];
    const routedQuestions = await routeMessage(expected.question, history);
    const [{ intent, text, previous }] = routedQuestions;
    const previousSlug = previous?.intent === 'lesson' ? findLessonSlug(previous.text) : undefined;
    const symbols = uniq(routedQuestions.flatMap((question) => question.symbols));
    outcomes.push({
      expected,
      actual: { intent, symbols, lessonSlug: findLessonSlug(text, previousSlug) },
    });
  }
  return outcomes;
}

function scoreIntents(outcomes: Outcome[]): Score {
  const failures = outcomes
    .filter(
      ({ expected, actual }) =>
        ![expected.intent, ...expected.also_acceptable].some((intent) => intent === actual.intent),
    )
    .map(({ expected, actual }) => describeFailure(expected, [expected.intent], [actual.intent]));
  return { name: 'intent', caseCount: outcomes.length, failures, requiredRatio: 0.92 };
}

function scoreSymbols(outcomes: Outcome[]): Score {
  const failures = outcomes
    .filter(({ expected, actual }) => xor(expected.symbols, actual.symbols).length > 0)
    .map(({ expected, actual }) => describeFailure(expected, expected.symbols, actual.symbols));
  return { name: 'symbols', caseCount: outcomes.length, failures, requiredRatio: 0.95 };
}

function scoreLessons(outcomes: Outcome[]): Score {
  const lessonOutcomes = outcomes.filter(({ expected }) => expected.lesson_slugs.length > 0);
  const failures = lessonOutcomes
    .filter(({ expected, actual }) => !expected.lesson_slugs.includes(actual.lessonSlug ?? ''))
    .map(({ expected, actual }) =>
      describeFailure(expected, expected.lesson_slugs, [actual.lessonSlug ?? '']),
    );
  return {
    name: 'right lesson first',
    caseCount: lessonOutcomes.length,
    failures,
    requiredRatio: 0.9,
  };
}

function describeFailure(
  { question }: LabelledQuestion,
  expected: string[],
  actual: string[],
): string {
  return `"${question}": expected [${expected.join(', ')}], received [${actual.join(', ')}]`;
}
