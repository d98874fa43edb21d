import type { LessonPreview, LessonProgress } from '@keelson/core/api/lessons';

type LessonStatus = 'unopened' | 'opened' | 'completed';

export function getLessonStatus(
  slug: string,
  progress: readonly LessonProgress[] = [],
): LessonStatus {
  const entry = progress.find((candidate) => candidate.slug === slug);
  if (!entry) return 'unopened';
  return entry.completed_at === null ? 'opened' : 'completed';
}

export function listIncompleteLessons(
  lessons: readonly LessonPreview[],
  progress: readonly LessonProgress[] | undefined,
): LessonPreview[] {
  return lessons.filter(({ slug }) => getLessonStatus(slug, progress) !== 'completed');
}
