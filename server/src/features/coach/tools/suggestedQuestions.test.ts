import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { prepareAnswer } from '../pipeline/prepareAnswer';
import type { RoutedQuestion, SuggestedQuestion } from '../understanding/question';
import { createQuestionRouter } from '../understanding/questionRouter';
import { selectStarterQuestions } from './conversation/starterQuestions';
import type { Turn } from './tool';

const MAX_CRAWL_DEPTH = 4;
const CRAWL_TIMEOUT_MS = 300_000;

/** Openings that reach the tools and topics that no starter question leads to. */
const OPENING_QUESTIONS = [
  'hello',
  'What does @maya own?',
  'Write me a poem',
  'i think i got scammed',
  "debt collectors keep calling and i can't pay my rent",
  'hmm the thing',
  'What is the price of AAPL?',
  'What is the price of ZZZZQ?',
  'Why is NVDA down?',
  'VTI vs QQQ',
  'Should I sell TSLA?',
  'Should I buy VOO?',
  'What does Buffett own?',
  'Is 0.75% a high expense ratio?',
  'How long to pay off $3,000 at 24% paying $150 a month?',
  'I owe 4k at 22%',
  'The market is crashing, what should I do?',
];

const server = await setUpTestServer({ isSeeded: true });
const dependencies = { ...server.dependencies, ...server.services };
const { routeMessage } = createQuestionRouter(dependencies);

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
  const openings = [
    ...selectStarterQuestions(investor),
    ...OPENING_QUESTIONS.map((text) => ({ text })),
  ];
  const queue = openings.map((suggestion) => ({ suggestion, turns: [] as Turn[] }));
  const visitedEdges = new Set<string>();
  const failures: string[] = [];

  for (const { suggestion, turns } of queue) {
    const questions = turns.map((turn) => turn.question);
    const routed = await routeMessage(suggestion.text, questions);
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
  return { failures, questionCount: queue.length };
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
    const { failures, questionCount } = await crawlSuggestedQuestions(
      (await getUser()).id,
      usePortfolio,
    );
    expect(failures).toEqual([]);
    expect(questionCount).toBeGreaterThan(100);
  },
  CRAWL_TIMEOUT_MS,
);
