import type { CalculatorId } from '@keelson/core/api/calculators';

import type { AmountMention, RoutedQuestion } from '../../understanding/question';
import { hasReference } from '../../understanding/references';
import type { ToolContext, ToolResult } from '../tool';
import { answerCalculation } from './answerCalculation';
import { explainCalculation } from './calculations/explainCalculation';
import { findFigureVerdict } from './figure-verdicts/findFigureVerdict';
import {
  askQuizQuestion,
  deepenLesson,
  giveExample,
  simplifyLesson,
} from './teaching/continueLesson';
import { explainQuestion } from './teaching/explainQuestion';
import { createLessonResult } from './teaching/lessonResult';
import { extractRequestSubject } from './teaching/requestSubject';
import { loadRecommendedLessons, suggestNextLessons } from './teaching/suggestNextLessons';
import { findThreadLessonSlug } from './teaching/threadLesson';

const MAX_AGE = 100;

const CONTINUATIONS = {
  simpler: simplifyLesson,
  example: giveExample,
  deeper: deepenLesson,
  quiz: askQuizQuestion,
};

export async function answerLesson(
  question: RoutedQuestion<'lesson'>,
  context: ToolContext,
): Promise<ToolResult> {
  if (question.topic === 'next_lesson') return suggestNextLessons(context);
  if (question.topic === 'explanation') {
    const topic = findContinuedCalculator(question, context);
    return topic
      ? answerCalculation({ ...question, intent: 'calculation', topic }, context)
      : explainQuestion(question, context);
  }
  const explanation = explainLastCalculation(question, context);
  if (explanation) return explanation;
  const slug = await findRequestedSlug(question, context);
  if (!slug) return suggestNextLessons(context);
  return CONTINUATIONS[question.topic](context.lessons.getLesson(slug), context);
}

/** "Why so much?" and "I don't get it" after a calculation ask about its result. */
function explainLastCalculation(
  { topic, previous }: RoutedQuestion,
  context: ToolContext,
): ToolResult | null {
  if (previous?.intent !== 'calculation' || !['deeper', 'simpler'].includes(topic)) return null;
  const turns = context.history
    .filter(({ question }) => question.intent === 'calculation')
    .slice(-1);
  const card = turns[0]?.cards.find((candidate) => candidate.type === 'calculator');
  const slug = findThreadLessonSlug(turns);
  if (!card || !slug) return null;
  const reply = { paragraphs: [explainCalculation(card)], passageIds: [], extraCard: card };
  return createLessonResult(context.lessons.getLesson(slug), reply, context);
}

/** "Quiz me on bonds" names its lesson; a bare "quiz me" continues the thread's. */
async function findRequestedSlug(
  question: RoutedQuestion<'lesson'>,
  context: ToolContext,
): Promise<string | undefined> {
  const refersBack =
    question.previous &&
    (hasReference(question.text.toLowerCase()) ||
      (question.topic === 'deeper' && !context.lessons.findSubject(question.text)));
  const subject = refersBack ? '' : extractRequestSubject(question.text);
  const retrieval = subject ? context.lessons.retrieveLessons(subject) : null;
  if (retrieval?.isCovered) return retrieval.matches[0]?.slug;

  const threadSlug = findThreadLessonSlug(context.history);
  if (threadSlug || question.topic !== 'quiz') return threadSlug;
  const [nextLesson] = await loadRecommendedLessons(context);
  return (nextLesson ?? context.lessons.listLessons()[0])?.slug;
}

/** "What if I pay $200 a month?" after a lesson is an input for that lesson's calculator. */
function findContinuedCalculator(
  question: RoutedQuestion,
  { history, lessons, investor }: ToolContext,
): CalculatorId | null {
  const { previous, amounts, rates, text } = question;
  const isWhatIf =
    previous &&
    amounts.filter((amount) => !isPossibleAge(amount, text)).length + rates.length > 0 &&
    /^(?:and|what if|(?:what|how) about)\b/i.test(text);
  const slug = isWhatIf ? findThreadLessonSlug(history) : undefined;
  if (!slug) return null;
  const lesson = lessons.getLesson(slug);
  const hasRateVerdict = amounts.length === 0 && findFigureVerdict(lesson, question, investor);
  return hasRateVerdict ? null : lesson.calculator;
}

/** The parser reads the number in "how about after 65?" as dollars. */
function isPossibleAge({ value, cadence }: AmountMention, text: string): boolean {
  return cadence === 'once' && value <= MAX_AGE && !text.includes('$');
}
