import type { Lesson } from '@keelson/core/api/lessons';

import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';
import {
  askQuizQuestion,
  deepenLesson,
  giveExample,
  simplifyLesson,
} from './teaching/continueLesson';
import { explainQuestion } from './teaching/explainQuestion';
import { loadRecommendedLessons, suggestNextLessons } from './teaching/suggestNextLessons';
import { findThreadLessonSlug } from './teaching/threadLesson';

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
    const previousSlug = question.previous ? findThreadLessonSlug(context.history) : undefined;
    const retrieval = context.lessons.retrieveLessons(question.text, previousSlug);
    return explainQuestion(question, retrieval, context);
  }
  const lesson = await findContinuedLesson(question, context);
  return lesson ? CONTINUATIONS[question.topic](lesson, context) : suggestNextLessons(context);
}

/** "Quiz me on bonds" names its lesson; a bare "quiz me" continues the thread's. */
async function findContinuedLesson(
  question: RoutedQuestion<'lesson'>,
  context: ToolContext,
): Promise<Lesson | undefined> {
  const threadSlug = findThreadLessonSlug(context.history);
  if (question.previous && threadSlug) return context.lessons.getLesson(threadSlug);

  const { matches, isCovered } = context.lessons.retrieveLessons(question.text);
  const slug = isCovered ? matches[0]?.slug : threadSlug;
  if (slug) return context.lessons.getLesson(slug);
  if (question.topic !== 'quiz') return undefined;
  const [nextLesson] = await loadRecommendedLessons(context);
  return nextLesson ? context.lessons.getLesson(nextLesson.slug) : context.lessons.listLessons()[0];
}
