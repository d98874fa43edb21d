import type { GlossaryEntry, Lesson, Track } from '@keelson/core/api/lessons';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Clock } from '../../clock';
import { NotFoundError } from '../../http/httpError';
import { type Curriculum, loadCurriculum } from './curriculum';
import { createLessonRetriever, type LessonRetriever } from './retrieval/lessonRetriever';

/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type LessonLibrary = Omit<LessonRetriever, 'searchLessons'> & {
  /** In curriculum order. It returns the same array throughout a tax year. */
  listLessons: () => Lesson[];
  /** Throws a `NotFoundError` for an unknown `slug`. */
  getLesson: (slug: string) => Lesson;
  listTracks: () => Track[];
  listGlossary: () => GlossaryEntry[];
  /** Best match first. The last word of `query` may be incomplete. */
  searchLessons: (query: string) => Lesson[];
};

export function createLessonLibrary(clock: Clock): LessonLibrary {
  function getCurriculum(): Curriculum {
    const calendarYear = Number(getNewYorkDate(clock.now()).slice(0, 4));
    return loadCurriculum(getTaxLimits(calendarYear));
  }

  function getRetriever(): LessonRetriever {
    return createLessonRetriever(getCurriculum().lessons);
  }

  function getLesson(slug: string): Lesson {
    const lesson = getCurriculum().lessonsBySlug.get(slug);
    if (!lesson) throw new NotFoundError("We couldn't find that lesson");
    return lesson;
  }

  return {
    listLessons: () => getCurriculum().lessons,
    getLesson,
    listTracks: () => getCurriculum().tracks,
    listGlossary: () => getCurriculum().glossary,
    searchLessons: (query) => getRetriever().searchLessons(query).map(getLesson),
    findSubject: (message) => getRetriever().findSubject(message),
    retrieveLessons: (question, salienceBySlug) =>
      getRetriever().retrieveLessons(question, salienceBySlug),
  };
}
