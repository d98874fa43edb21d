import type { LessonCard } from '@keelson/core/api/coach-cards/lessonCards';
import type { Lesson } from '@keelson/core/api/lessons';
import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';

import type { SuggestedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import type { ToolContext, ToolResult } from '../../tool';
import { createLessonCard, listLessonSources } from '../lessonReferences';
import { listUsedPassageIds, splitIntoPassages } from './passages';

type LessonReply = {
  paragraphs: string[];
  passageIds: string[];
  /** Shown after the lesson card, in place of the lesson's chart. */
  extraCard?: LessonCard;
  followUp?: SuggestedQuestion;
};

const MAX_FOLLOW_UP_COUNT = 3;
const CHART_ID = 'chart';

export const NEXT_LESSON_QUESTION = createLessonQuestion(
  'What should I learn next?',
  'next_lesson',
);

export function createLessonQuestion(
  text: string,
  topic: Topic<'lesson'> = 'explanation',
): SuggestedQuestion {
  return { text, intent: 'lesson', topic };
}

export function createTeachingQuestion(lesson: Pick<Lesson, 'title'>): SuggestedQuestion {
  return createLessonQuestion(createLessonRequest(lesson.title));
}

export function createLessonResult(
  lesson: Lesson,
  { paragraphs, passageIds, extraCard, followUp }: LessonReply,
  context: ToolContext,
): ToolResult {
  const usedIds = [...listUsedPassageIds(context.history, lesson.slug), ...passageIds];
  const followUps = [...(followUp ? [followUp] : []), ...listFollowUps(lesson, usedIds, context)];
  // A chart's made-up figures could be mistaken for the real limits quoted beside them.
  const showsChart = !extraCard && lesson.tax_year === null && !usedIds.includes(CHART_ID);
  const lessonCard = showsChart
    ? { ...createLessonCard(lesson, [...passageIds, CHART_ID]), chart: lesson.chart }
    : createLessonCard(lesson, passageIds);
  return {
    text: paragraphs.join('\n\n'),
    figures: [],
    cards: extraCard ? [lessonCard, extraCard] : [lessonCard],
    sources: listLessonSources(lesson),
    followUps: followUps.slice(0, MAX_FOLLOW_UP_COUNT),
  };
}

/** Offers only what the thread has not covered yet. */
function listFollowUps(
  lesson: Lesson,
  usedIds: string[],
  context: ToolContext,
): SuggestedQuestion[] {
  const { summary, example, paragraphs, answers } = splitIntoPassages(lesson);
  const isUnused = ({ id }: { id: string }): boolean => !usedIds.includes(id);
  // The first question usually asks what the summary answers.
  const unusedAnswer = answers.slice(isUnused(summary) ? 0 : 1).find(isUnused);
  const usedQuizCount = usedIds.filter((id) => id.startsWith('quiz:')).length;

  const followUps: SuggestedQuestion[] = [];
  if (usedQuizCount === 1) followUps.push(createLessonQuestion('Quiz me again', 'quiz'));
  if (isUnused(example)) followUps.push(createLessonQuestion('Give me an example', 'example'));
  else if (paragraphs.some(isUnused)) followUps.push(createLessonQuestion('Go deeper', 'deeper'));
  if (usedQuizCount === 0) followUps.push(createLessonQuestion('Quiz me', 'quiz'));
  if (unusedAnswer) followUps.push(createLessonQuestion(unusedAnswer.question));
  const relatedLessons = lesson.related.map(context.lessons.getLesson);
  return [...followUps, NEXT_LESSON_QUESTION, ...relatedLessons.map(createTeachingQuestion)];
}
