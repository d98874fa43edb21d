import { uniq } from 'es-toolkit';

import { splitWords } from '../../../../../text/words';
import type { FollowUpMatch } from '../../../../lessons/retrieval/followUpRetrieval';
import { extractTerms, listContentTerms } from '../../../../lessons/retrieval/followUpTerms';
import type { LessonMatch, LessonRetrieval } from '../../../../lessons/retrieval/lessonRetriever';
import { MIN_FOLLOW_UP_SCORE } from '../../../understanding/lessonReplies';
import type { ThreadFocus } from '../../../understanding/question';
import { hasReference } from '../../../understanding/references';
import { listSalientSlugs } from '../../threadFocus';
import type { ToolContext } from '../../tool';
import { listUsedPassageIds, locatePassage, splitIntoPassages } from './passages';

const MIN_SCORES = {
  /** To answer a comparison with one passage instead of both sides. */
  comparison: 3,
  /** For a message that names its own subject. */
  ownSubject: 0.8,
  impliedSubject: MIN_FOLLOW_UP_SCORE,
  /** For a passage that single-question retrieval also ranks first. */
  confirmed: -2.5,
  offered: -4,
};

/** People seldom ask for what they have just been told. */
const REPETITION_PENALTY = 1.2;

/** A longer message can be answered without the thread. */
const MAX_DEPENDENT_TERM_COUNT = 3;

/** A comparison that names one side: "how is that different from a CD?", "are bonds better?". */
const COMPARATIVE_PATTERN =
  /\b(?:it|that|they|those) (?:\w+ ){0,2}(?:than|different from|compare|same as)\b|^(?:is|are|would)\b(?!.*\bor\b).*\b(?:better|safer|cheaper)\W*$/i;

/** Returns the lesson questions to offer as `choices` when none is likely enough to be the one asked. */
export function retrieveInThread(
  message: string,
  focus: ThreadFocus,
  context: ToolContext,
): LessonRetrieval | { choices: string[] } {
  const { lessons } = context;
  const retrieval = lessons.retrieveLessons(message, listSalientSlugs(focus)[0]);
  const matches = lessons
    .retrieveFollowUp(message, focus)
    ?.map((match) => ({
      ...match,
      score: match.score - (isLatestAnswer(match, context) ? REPETITION_PENALTY : 0),
    }))
    .sort((first, second) => second.score - first.score);
  if (!matches) return retrieval;

  const score = matches[0]?.score ?? -Infinity;
  const subject = lessons.findSubject(message);
  const threadSubject = lessons.findSubject(focus.subjectText);
  const isComparison =
    subject && threadSubject && subject !== threadSubject && COMPARATIVE_PATTERN.test(message);
  if (isComparison && score < MIN_SCORES.comparison)
    return lessons.retrieveLessons(`${threadSubject} vs ${subject}`);

  const isShort =
    listContentTerms(extractTerms(splitWords(message))).length <= MAX_DEPENDENT_TERM_COUNT;
  const isDependent = isShort && (!subject || hasReference(message.toLowerCase()));
  const isConfirmed =
    retrieval.isCovered && matches[0]?.passage.heading === retrieval.matches[0]?.passage.heading;
  const minScore = MIN_SCORES[isDependent ? 'impliedSubject' : 'ownSubject'];
  if (score >= (isConfirmed ? MIN_SCORES.confirmed : minScore))
    return { matches, isCovered: true, comparedSides: null };
  return isDependent ? { choices: listChoices(matches, focus, context) } : retrieval;
}

function isLatestAnswer(
  { slug, passage }: LessonMatch,
  { history, lessons }: ToolContext,
): boolean {
  const { id } = locatePassage(lessons.getLesson(slug), passage.text);
  return listUsedPassageIds(history.slice(-1), slug).includes(id);
}

function listChoices(
  matches: FollowUpMatch[],
  focus: ThreadFocus,
  { history, lessons }: ToolContext,
): string[] {
  const nearestQuestions = matches
    .filter(({ score }) => score >= MIN_SCORES.offered)
    .flatMap(({ passage }) => passage.heading ?? []);
  const unaskedQuestions = listSalientSlugs(focus).flatMap((slug) => {
    const usedIds = listUsedPassageIds(history, slug);
    const { answers } = splitIntoPassages(lessons.getLesson(slug));
    return answers.filter(({ id }) => !usedIds.includes(id)).map(({ question }) => question);
  });
  return uniq([...nearestQuestions, ...unaskedQuestions]);
}
