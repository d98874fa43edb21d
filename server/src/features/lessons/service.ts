import type { Runtime } from '../../dependencies';
import { createLessonLibrary, type LessonLibrary } from './lessonLibrary';

export type { LessonLibrary };

export type LessonsService = LessonLibrary;

export function createLessonsService({ clock }: Pick<Runtime, 'clock'>): LessonsService {
  return createLessonLibrary(clock);
}
