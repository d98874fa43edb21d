import { mapValues } from 'es-toolkit';

import type { LessonLibrary } from '../../../../lessons/lessonLibrary';
import type { SalienceBySlug } from '../../../../lessons/retrieval/lessonModel';
import { hasReference } from '../../../understanding/references';
import type { Turn } from '../../tool';
import { listTurnLessonSlugs } from './threadLesson';

export type ThreadFocus = {
  salienceBySlug: SalienceBySlug;
  /** The concept that the thread is about, in the user's words; null when none was named. */
  subject: string | null;
};

/** What remains of a lesson's salience after one more turn. */
const SALIENCE_DECAYS = { sameSubject: 0.85, newSubject: 0.3 };

/** The lesson that answers a follow-up does not displace the one that introduced the subject. */
const FOLLOW_UP_SALIENCE = 0.6;

/** Returns what the thread is about after `history`. */
export function findThreadFocus(history: readonly Turn[], lessons: LessonLibrary): ThreadFocus {
  return history.reduce<ThreadFocus>(
    (focus, turn) => {
      const slugs = listTurnLessonSlugs(turn);
      if (slugs.length === 0) return focus;
      const { text, previous } = turn.question;
      const subject = lessons.findSubject(text);
      const keepsSubject = previous !== null && (!subject || hasReference(text.toLowerCase()));
      return {
        salienceBySlug: advanceSalience(focus.salienceBySlug, slugs, keepsSubject),
        subject: keepsSubject ? focus.subject : subject,
      };
    },
    { salienceBySlug: {}, subject: null },
  );
}

/** Returns the salience after one more answer, which drew on the lessons `slugs`. */
export function advanceSalience(
  salienceBySlug: SalienceBySlug,
  slugs: string[],
  keepsSubject: boolean,
): SalienceBySlug {
  const decay = SALIENCE_DECAYS[keepsSubject ? 'sameSubject' : 'newSubject'];
  const advanced = mapValues(salienceBySlug, (salience) => salience * decay);
  for (const slug of slugs) {
    advanced[slug] = Math.max(salienceBySlug[slug] ?? 0, keepsSubject ? FOLLOW_UP_SALIENCE : 1);
  }
  return advanced;
}
