// SCAFFOLD(learn)
/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type LessonLibrary = object;

export type LessonsService = LessonLibrary;

export function createLessonsService(_dependencies: object): LessonsService {
  return {};
}
