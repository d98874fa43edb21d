import { mapValues } from 'es-toolkit';

import type { LessonLibrary } from '../../lessons/lessonLibrary';
import type { ThreadFocus } from '../understanding/question';
import { hasReference } from '../understanding/references';
import { listTurnLessonSlugs } from './lessons/teaching/threadLesson';
import type { Turn } from './tool';

/** What remains of a lesson's salience after one more turn. */
const SALIENCE_DECAYS = { sameSubject: 0.97, newSubject: 0.5 };

/** The lesson that answers a follow-up does not displace the one that introduced the subject. */
const FOLLOW_UP_SALIENCE = 0.6;

/** "What is P/E?" defines a figure of the stock under discussion, so "it" is still that stock. */
const METRIC_LESSON_SLUGS = [
  'beta-and-correlation',
  'dividend-yield',
  'earnings-reports',
  'free-cash-flow',
  'intrinsic-value',
  'investment-fees',
  'margin-of-safety',
  'market-capitalization',
  'price-to-earnings',
  'volatility-and-drawdown',
];

/** Returns what the thread is about after `history`, or null when nothing has been discussed. */
export function findThreadFocus(
  history: readonly Turn[],
  lessons: LessonLibrary,
): ThreadFocus | null {
  return history
    .filter((turn) => listTurnLessonSlugs(turn).length > 0)
    .reduce<ThreadFocus | null>((focus, turn) => advanceFocus(focus, turn, lessons), null);
}

/** Most salient first. */
export function listSalientSlugs({ salienceBySlug }: ThreadFocus): string[] {
  return Object.entries(salienceBySlug)
    .sort(([, first], [, second]) => second - first)
    .map(([slug]) => slug);
}

function advanceFocus(focus: ThreadFocus | null, turn: Turn, lessons: LessonLibrary): ThreadFocus {
  const { text, previous } = turn.question;
  const keepsSubject =
    focus !== null &&
    previous !== null &&
    (hasReference(text.toLowerCase()) || !lessons.findSubject(text));
  const decay = SALIENCE_DECAYS[keepsSubject ? 'sameSubject' : 'newSubject'];
  const salienceBySlug = mapValues(focus?.salienceBySlug ?? {}, (salience) => salience * decay);
  for (const slug of listTurnLessonSlugs(turn)) {
    salienceBySlug[slug] = Math.max(
      focus?.salienceBySlug[slug] ?? 0,
      keepsSubject ? FOLLOW_UP_SALIENCE : 1,
    );
  }
  return {
    salienceBySlug,
    subjectText: keepsSubject ? focus.subjectText : text,
    request: findOpenRequest(focus, turn, keepsSubject),
  };
}

function findOpenRequest(
  focus: ThreadFocus | null,
  turn: Turn,
  keepsSubject: boolean,
): ThreadFocus['request'] {
  const { intent, previous } = turn.question;
  if (intent !== 'lesson') return turn.question;
  const definesMetric = listTurnLessonSlugs(turn).some((slug) =>
    METRIC_LESSON_SLUGS.includes(slug),
  );
  if (!keepsSubject && !definesMetric) return null;
  // `previous` may hold a security that the stored request lacks, since only its answer named it.
  return previous && previous.intent !== 'lesson' ? previous : (focus?.request ?? null);
}
