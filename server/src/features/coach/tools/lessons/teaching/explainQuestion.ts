import type { Lesson } from '@keelson/core/api/lessons';
import { compact, sumBy, uniq, uniqBy } from 'es-toolkit';

import { countWords } from '../../../../../text/words';
import type { LessonMatch } from '../../../../lessons/retrieval/lessonRetriever';
import type { RoutedQuestion } from '../../../understanding/question';
import { createTextResult } from '../../commonResults';
import type { ToolContext, ToolResult } from '../../tool';
import { findFigureVerdict } from '../figure-verdicts/findFigureVerdict';
import { loadInvestorSource } from '../investorSource';
import { createLessonCard, listLessonSources } from '../lessonReferences';
import { findPersonalNote } from '../personal-notes/findPersonalNote';
import type { LessonNote } from '../personal-notes/lessonNote';
import {
  createLessonQuestion,
  createLessonResult,
  createTeachingQuestion,
  NEXT_LESSON_QUESTION,
} from './lessonResult';
import {
  emphasizeFirstSentence,
  type LessonPassage,
  listUsedPassageIds,
  locatePassage,
  removeLeadingDefinition,
  splitIntoPassages,
} from './passages';
import { retrieveInThread } from './retrieveInThread';
import { findThreadLessonSlug } from './threadLesson';

const CHOICE_COUNT = 3;
const NEAREST_LESSON_COUNT = 3;
const MAX_WORD_COUNT_BEFORE_NOTE = 70;
const PERSONAL_NOTE_ID = 'personal_note';

export async function explainQuestion(
  question: RoutedQuestion,
  context: ToolContext,
): Promise<ToolResult> {
  const { lessons, investor, history } = context;
  const threadSlug = question.previous ? findThreadLessonSlug(history) : undefined;
  if (threadSlug) {
    // "What about 0.2%?" has no words to retrieve a lesson by.
    const threadLesson = lessons.getLesson(threadSlug);
    const verdict = findFigureVerdict(threadLesson, question, investor);
    if (verdict) return quoteLesson(threadLesson, [], verdict, context);
  }

  const retrieval =
    history.length > 0
      ? retrieveInThread(question.text, context)
      : lessons.retrieveLessons(question.text);
  if ('choices' in retrieval) return reportUnansweredFollowUp(retrieval.choices);

  const { matches, isCovered, comparedSides } = retrieval;
  const contrastingSide = comparedSides?.find(({ slug }) => contrastsNamedSides(slug, question));
  if (contrastingSide) {
    const lesson = lessons.getLesson(contrastingSide.slug);
    return quoteLesson(lesson, [splitIntoPassages(lesson).summary], null, context);
  }
  if (comparedSides) return compareConcepts(comparedSides, context);
  const [bestMatch] = matches;
  return bestMatch && isCovered
    ? quoteMatch(bestMatch, question, context)
    : offerNearestLessons(matches, context);
}

/** Whether `slug` has the form `roth-vs-traditional` and the question names both of its sides. */
function contrastsNamedSides(slug: string, { text }: RoutedQuestion): boolean {
  const sides = slug.split('-vs-');
  return sides.length === 2 && sides.every((side) => text.toLowerCase().includes(side));
}

function quoteMatch(
  match: LessonMatch,
  question: RoutedQuestion,
  context: ToolContext,
): Promise<ToolResult> {
  const lesson = context.lessons.getLesson(match.slug);
  const passage = locatePassage(lesson, match.passage.text);
  const verdict = findFigureVerdict(lesson, question, context.investor);
  // The verdict replaces the text of the passage, which still counts as used.
  if (verdict) return quoteLesson(lesson, [{ ...passage, text: '' }], verdict, context);
  const passages = addContext(passage, lesson);
  return quoteLesson(lesson, passages, selectPersonalNote(lesson, passages, context), context);
}

/** A note appears once per lesson, never in consecutive answers, and only after a short passage. */
function selectPersonalNote(
  lesson: Lesson,
  passages: readonly LessonPassage[],
  { history, investor }: ToolContext,
): LessonNote | null {
  const latestIds =
    history.at(-1)?.cards.flatMap((card) => (card.type === 'lesson' ? card.passage_ids : [])) ?? [];
  const isRepeated = [...latestIds, ...listUsedPassageIds(history, lesson.slug)].includes(
    PERSONAL_NOTE_ID,
  );
  const isTooLong = sumBy(passages, ({ text }) => countWords(text)) > MAX_WORD_COUNT_BEFORE_NOTE;
  return isRepeated || isTooLong ? null : findPersonalNote(lesson, investor);
}

async function quoteLesson(
  lesson: Lesson,
  passages: readonly LessonPassage[],
  note: LessonNote | null,
  context: ToolContext,
): Promise<ToolResult> {
  const quotation = emphasizeFirstSentence(passages.map(({ text }) => text).join('\n\n'));
  const result = createLessonResult(
    lesson,
    {
      paragraphs: compact([quotation, note?.text]),
      passageIds: compact([...passages.map(({ id }) => id), note && PERSONAL_NOTE_ID]),
      extraCard: note?.calculatorCard,
      followUp: note?.followUp,
    },
    context,
  );
  if (!note?.dataKind) return result;
  return {
    ...result,
    sources: [...result.sources, await loadInvestorSource(note.dataKind, context)],
  };
}

/** A definition is too short to stand alone. */
function addContext(passage: LessonPassage, lesson: Lesson): LessonPassage[] {
  const { definitions, answers, paragraphs } = splitIntoPassages(lesson);
  const term = definitions.find(({ id }) => id === passage.id)?.term.toLowerCase();
  if (!term) return [passage];
  const mentionsTerm = (text: string): boolean => text.toLowerCase().includes(term);
  const elaboration =
    paragraphs.find(({ text }) => mentionsTerm(text)) ??
    (mentionsTerm(lesson.title) ? paragraphs[0] : answers.find(({ text }) => mentionsTerm(text)));
  return compact([
    passage,
    elaboration && { ...elaboration, text: removeLeadingDefinition(elaboration.text, term) },
  ]);
}

function compareConcepts(matches: readonly LessonMatch[], context: ToolContext): ToolResult {
  const isOneLesson = uniqBy(matches, ({ slug }) => slug).length === 1;
  const sides = matches.map(({ slug, passage }) => {
    const lesson = context.lessons.getLesson(slug);
    // An answer about one detail would not say what the thing is.
    const isDefinition = passage.kind === 'term' || /^What (?:is|are) /.test(passage.heading ?? '');
    return {
      lesson,
      passage: locatePassage(lesson, isDefinition || isOneLesson ? passage.text : lesson.summary),
    };
  });
  const distinctSides = uniqBy(sides, ({ lesson }) => lesson.slug);
  const paragraphs = uniq(sides.map(({ passage }) => emphasizeFirstSentence(passage.text)));
  return {
    text: paragraphs.join('\n\n'),
    figures: [],
    cards: distinctSides.map(({ lesson, passage }) => createLessonCard(lesson, [passage.id])),
    sources: distinctSides.flatMap(({ lesson }) => listLessonSources(lesson)),
    followUps: [
      ...distinctSides.map(({ lesson }) => createTeachingQuestion(lesson)),
      { text: 'Quiz me', intent: 'lesson', topic: 'quiz' },
    ],
  };
}

function offerNearestLessons(matches: readonly LessonMatch[], context: ToolContext): ToolResult {
  const lessons = matches
    .slice(0, NEAREST_LESSON_COUNT)
    .map(({ slug }) => context.lessons.getLesson(slug));
  const offer = lessons.length > 0 ? 'The lessons below come closest, or you' : 'You';
  return {
    text:
      "**I don't have a lesson that covers that,** and I would rather not guess. " +
      `${offer} can ask in other words or [browse every lesson](/coach?section=learn).`,
    figures: [],
    cards: lessons.map((lesson) => createLessonCard(lesson)),
    sources: [],
    followUps: [
      ...lessons.slice(0, 1).map(createTeachingQuestion),
      NEXT_LESSON_QUESTION,
      { text: 'What can you help with?', intent: 'greeting', topic: 'capabilities' },
    ],
  };
}

/** The nearest passage may answer a different question, so this asks which question was meant. */
function reportUnansweredFollowUp(choices: string[]): ToolResult {
  return createTextResult(
    "**I don't have an exact answer to that,** and I would rather not guess. Is one of these close? If not, ask again with a few more words.",
    [...choices.map((text) => createLessonQuestion(text)), NEXT_LESSON_QUESTION].slice(
      0,
      CHOICE_COUNT,
    ),
  );
}
