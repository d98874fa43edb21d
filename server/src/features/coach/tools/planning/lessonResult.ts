import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';

import type { SuggestedQuestion } from '../../understanding/question';
import { createLessonCard } from '../lessons/lessonReferences';
import type { ToolResult } from '../tool';
import { FOLLOW_UPS } from './followUps';
import type { PlanningContext } from './planningContext';

type LessonAnswer = { text: string; lessonSlug: string; followUps?: SuggestedQuestion[] };

/** The result of a suggestion that has no figures to draw, so its card is the related lesson. */
export function buildLessonResult(
  { text, lessonSlug, followUps = [FOLLOW_UPS.nextStep, FOLLOW_UPS.onTrack] }: LessonAnswer,
  { lessons }: PlanningContext,
): ToolResult {
  return {
    text,
    figures: [],
    cards: [createLessonCard(lessons.getLesson(lessonSlug))],
    sources: [STRESS_YEAR_SOURCE],
    followUps,
  };
}
