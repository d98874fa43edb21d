import type { Investor } from '@keelson/core/planning/investor';
import { uniqBy } from 'es-toolkit';

import type { Runtime } from '../../../dependencies';
import type { Services } from '../../../services';
import { ProfileNotFoundError } from '../../profile/service';
import { isContinuingCrisis } from '../tools/conversation/answerDistress';
import { applyThreadFacts } from '../tools/planning/mentions/threadFacts';
import { runTool } from '../tools/runTool';
import type { ToolContext, ToolResult, Turn } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';
import type { Attempt } from './attempt';

export type PipelineDependencies = Runtime &
  Pick<
    Services,
    'analysis' | 'funds' | 'lessons' | 'market' | 'planning' | 'portfolio' | 'valuation'
  >;

export type AnsweredQuestion = { question: RoutedQuestion; result: ToolResult };

/** Everything that code has computed for a message, before a model words it. */
export type PreparedAnswer = { answeredQuestions: AnsweredQuestion[]; context: ToolContext };

/** These answers are worded with care and need no data, so no language model rewrites them. */
export function hasFixedAnswer(question: RoutedQuestion, history: Turn[]): boolean {
  if (question.distress || isContinuingCrisis(question, history)) return true;
  return question.intent === 'privacy_refusal';
}

export async function prepareAnswer(
  { clock, planning, portfolio, analysis, funds, lessons, market, valuation }: PipelineDependencies,
  attempt: Pick<Attempt, 'userId' | 'usePortfolio' | 'history'>,
  routedQuestions: RoutedQuestion[],
): Promise<PreparedAnswer> {
  const distressedQuestion = routedQuestions.find((question) => question.distress);
  const questions = distressedQuestion ? [distressedQuestion] : routedQuestions;
  const needsInvestor =
    attempt.usePortfolio &&
    questions.some((question) => !hasFixedAnswer(question, attempt.history.turns));
  const investor = needsInvestor ? await findInvestor(planning, attempt.userId) : null;

  const context: ToolContext = {
    now: clock.now(),
    investor: investor && applyThreadFacts(investor, [...attempt.history.questions, ...questions]),
    history: attempt.history.turns,
    analysis,
    funds,
    lessons,
    market,
    valuation,
    loadValueHistory: investor && ((range) => portfolio.getValueHistory(attempt.userId, range)),
    loadCompletedLessonSlugs: async () =>
      attempt.usePortfolio ? lessons.listCompletedSlugs(attempt.userId) : [],
  };
  const answeredQuestions = await Promise.all(
    questions.map(async (question) => ({ question, result: await runTool(question, context) })),
  );
  return { answeredQuestions: uniqBy(answeredQuestions, ({ result }) => result.text), context };
}

/** Returns null for a user who has not finished onboarding. */
async function findInvestor(
  planning: Services['planning'],
  userId: string,
): Promise<Investor | null> {
  try {
    return await planning.loadInvestor(userId);
  } catch (error) {
    if (error instanceof ProfileNotFoundError) return null;
    throw error;
  }
}
