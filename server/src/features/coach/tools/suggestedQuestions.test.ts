import { groupBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { prepareAnswer } from '../pipeline/prepareAnswer';
import { loadExamples } from '../understanding/classification/examples';
import type { RoutedQuestion, SuggestedQuestion } from '../understanding/question';
import { createQuestionRouter } from '../understanding/questionRouter';
import { selectStarterQuestions } from './conversation/starterQuestions';
import { findThreadLessonSlug } from './lessons/teaching/threadLesson';
import type { Turn } from './tool';

const MAX_CRAWL_DEPTH = 4;
const EXAMPLES_PER_TOPIC = 3;
const CRAWL_TIMEOUT_MS = 300_000;

const server = await setUpTestServer({ isSeeded: true });
const dependencies = { ...server.dependencies, ...server.services };
const { routeMessage } = createQuestionRouter(dependencies);

/** A few examples of every topic, and every lesson, so that each tool offers its follow-ups. */
function listOpeningQuestions() {
  const examplesByTopic = groupBy(
    loadExamples(),
    ({ intent, topic, distress }) => distress ?? `${intent}/${topic}`,
  );
  const examples = Object.values(examplesByTopic)
    .flatMap((group) => group.slice(0, EXAMPLES_PER_TOPIC))
    .map(({ text }, index) =>
      text
        .replace('{security}', ['NVDA', 'VTI', 'ZZZZQ'][index % 3])
        .replaceAll('{security}', 'KO')
        .replaceAll('{manager}', 'Buffett')
        .replaceAll('{index}', 'Nasdaq'),
    );
  const lessons = server.services.lessons.listLessons().map(({ title }) => `Teach me: ${title}`);
  return [...examples, ...lessons].map((text) => ({ text }));
}

function isRoutedAsIntended({ intent, topic }: SuggestedQuestion, routed: RoutedQuestion[]) {
  const [question] = routed;
  return (
    routed.length === 1 &&
    question.intent === intent &&
    question.topic === (topic ?? question.topic) &&
    question.distress === null &&
    question.clarificationChoices.length === 0
  );
}

/** Taps every suggested question, in the thread that offered it, and returns the misrouted ones. */
async function crawlSuggestedQuestions(userId: string, usePortfolio: boolean) {
  const investor = usePortfolio ? await server.services.planning.loadInvestor(userId) : null;
  const openings = [...selectStarterQuestions(investor), ...listOpeningQuestions()];
  const queue = openings.map((suggestion) => ({ suggestion, turns: [] as Turn[] }));
  const visitedEdges = new Set<string>();
  const failures: string[] = [];

  for (const { suggestion, turns } of queue) {
    const questions = turns.map((turn) => turn.question);
    const routed = await routeMessage(suggestion.text, questions, findThreadLessonSlug(turns));
    if ('intent' in suggestion && !isRoutedAsIntended(suggestion, routed)) {
      const routes = routed.map(({ intent, topic }) => `${intent}/${topic}`);
      failures.push(
        `"${suggestion.text}" after "${questions.at(-1)?.text}": expected ${suggestion.intent}/${suggestion.topic ?? '*'}, received ${routes}`,
      );
      continue;
    }
    if (turns.length === MAX_CRAWL_DEPTH) continue;

    const attempt = { userId, usePortfolio, history: { questions, turns, exchanges: [] } };
    const [{ question, result }] = (await prepareAnswer(dependencies, attempt, routed))
      .answeredQuestions;
    for (const followUp of result.followUps) {
      const edge = `${question.intent} ${followUp.text}`;
      if (visitedEdges.has(edge)) continue;
      visitedEdges.add(edge);
      queue.push({ suggestion: followUp, turns: [...turns, { question, cards: result.cards }] });
    }
  }
  return { failures, followUpCount: visitedEdges.size };
}

it.each([
  ['a new user', () => server.createUser(), true],
  ['the beginner', () => server.signIn('beginner'), true],
  ['the mid-career investor', () => server.signIn('mid-career'), true],
  ['the near-retiree', () => server.signIn('near-retiree'), true],
  ['a user with "Use my portfolio" off', () => server.createUser(), false],
])(
  'routes every starter and follow-up offered to %s as intended',
  async (_name, getUser, usePortfolio) => {
    const { failures, followUpCount } = await crawlSuggestedQuestions(
      (await getUser()).id,
      usePortfolio,
    );
    expect(failures).toEqual([]);
    expect(followUpCount).toBeGreaterThan(100);
  },
  CRAWL_TIMEOUT_MS,
);
