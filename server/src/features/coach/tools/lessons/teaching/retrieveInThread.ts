import { sortByProbability } from '../../../../lessons/retrieval/lessonRanking';
import type { LessonMatch, LessonRetrieval } from '../../../../lessons/retrieval/lessonRetriever';
import { hasReference } from '../../../understanding/references';
import type { ToolContext } from '../../tool';
import { listUsedPassageIds, locatePassage } from './passages';
import { findThreadFocus } from './threadFocus';

/** Below this, a message that names no subject gets a choice of questions instead of an answer. */
const MIN_PASSAGE_PROBABILITY = 0.12;

/** People seldom ask for what they have already been told. */
const REPETITION_FACTOR = 0.3;
const CANDIDATE_COUNT = 5;

/** A comparison that names one side: "how is that different from a CD?", "are bonds better?". */
const COMPARATIVE_PATTERN =
  /\b(?:it|that|they|those) (?:\w+ ){0,2}(?:than|different from|compare|same as)\b|^(?:is|are|would)\b(?!.*\bor\b).*\b(?:better|safer|cheaper)\W*$/i;

/** One lesson can give several age limits, so this question needs the thread's subject. */
const BARE_AGE_QUESTION_PATTERN = /^(?:and )?(?:(?:at|from) )?(?:what|which) age\W*$/i;

/** Returns the lesson questions to offer as `choices` when none is likely enough to be the one asked. */
export function retrieveInThread(
  message: string,
  context: ToolContext,
): LessonRetrieval | { choices: string[] } {
  const { lessons, history } = context;
  const focus = findThreadFocus(history, lessons);
  const query =
    focus.subject && BARE_AGE_QUESTION_PATTERN.test(message)
      ? `${message} ${focus.subject}`
      : message;
  const retrieval = lessons.retrieveLessons(query, focus.salienceBySlug);
  const candidates = sortByProbability(
    retrieval.candidates.slice(0, CANDIDATE_COUNT).map((match) => ({
      ...match,
      probability: match.probability * (isAlreadyQuoted(match, context) ? REPETITION_FACTOR : 1),
    })),
  );
  const [best] = candidates;
  if (!best) return retrieval;

  const subject = lessons.findSubject(message);
  const namesOtherSubject = subject && focus.subject && subject !== focus.subject;
  if (namesOtherSubject && COMPARATIVE_PATTERN.test(message)) {
    return lessons.retrieveLessons(`${focus.subject} vs ${subject}`);
  }
  const isUnanswered = retrieval.isCovered
    ? best.probability < MIN_PASSAGE_PROBABILITY
    : hasReference(message.toLowerCase());
  if (!subject && isUnanswered) {
    const questions = candidates.filter(({ passage }) => passage.kind === 'question');
    return { choices: questions.map(({ passage }) => passage.heading) };
  }
  return retrieval.isCovered ? { ...retrieval, matches: [best] } : retrieval;
}

function isAlreadyQuoted(
  { slug, passage }: LessonMatch,
  { history, lessons }: ToolContext,
): boolean {
  const { id } = locatePassage(lessons.getLesson(slug), passage.text);
  return listUsedPassageIds(history, slug).includes(id);
}
