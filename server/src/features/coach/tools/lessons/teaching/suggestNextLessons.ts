import type { RecommendedLesson } from '@keelson/core/api/lessons';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { recommendLessons } from '@keelson/core/lessons/lessonRecommendations';

import type { ToolContext, ToolResult } from '../../tool';
import { createLessonCard } from '../lessonReferences';
import { createLessonQuestion, createTeachingQuestion } from './lessonResult';

const SUGGESTED_LESSON_COUNT = 3;

export async function loadRecommendedLessons(context: ToolContext): Promise<RecommendedLesson[]> {
  const completedSlugs = await context.loadCompletedLessonSlugs();
  return recommendLessons(context.lessons.listLessons(), context.investor, completedSlugs);
}

export async function suggestNextLessons(context: ToolContext): Promise<ToolResult> {
  const lessons = (await loadRecommendedLessons(context)).slice(0, SUGGESTED_LESSON_COUNT);
  const [nextLesson] = lessons;
  return {
    text: describeNextLesson(nextLesson),
    figures: [],
    cards: lessons.map(({ slug }) => createLessonCard(context.lessons.getLesson(slug))),
    sources: [],
    followUps: [
      nextLesson
        ? createTeachingQuestion(nextLesson)
        : { text: 'What should I do next with my money?', intent: 'suggestion' },
      createLessonQuestion('Quiz me', 'quiz'),
    ],
  };
}

function describeNextLesson(lesson: RecommendedLesson | undefined): string {
  if (!lesson) {
    return '**You have finished every lesson.** You can revisit any of them in [Learn](/coach?section=learn).';
  }
  return (
    `**I would read “${lesson.title}” next.** ${lesson.reason} ` +
    `It takes about ${formatCountWithNoun(lesson.reading_minutes, 'minute')}, and lessons in ` +
    '[Learn](/coach?section=learn) never use your daily messages.'
  );
}
