import type { Lesson } from '@keelson/core/api/lessons';
import { compact, uniqBy } from 'es-toolkit';

import { countWords } from '../../../../lessons/lessonFile';
import type { LessonMatch, LessonRetrieval } from '../../../../lessons/retrieval/lessonRetriever';
import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolContext, ToolResult } from '../../tool';
import { findFigureVerdict } from '../figure-verdicts/findFigureVerdict';
import { loadInvestorSource } from '../investorSource';
import { createLessonCard, listLessonSources } from '../lessonReferences';
import { findPersonalNote } from '../personal-notes/findPersonalNote';
import { createLessonResult, createTeachingQuestion, NEXT_LESSON_QUESTION } from './lessonResult';
import {
  emphasizeFirstSentence,
  type LessonPassage,
  listUsedPassageIds,
  locatePassage,
  splitIntoPassages,
} from './passages';

/** A shorter passage, such as a definition, is followed by the lesson's main point. */
const MIN_STANDALONE_WORD_COUNT = 25;
const NEAREST_LESSON_COUNT = 3;
const PERSONAL_NOTE_ID = 'personal_note';

export async function explainQuestion(
  question: RoutedQuestion,
  { matches, isCovered, comparedSides }: LessonRetrieval,
  context: ToolContext,
): Promise<ToolResult> {
  if (comparedSides) return compareConcepts(comparedSides, context);
  const [bestMatch] = matches;
  if (!bestMatch || !isCovered) return offerNearestLessons(matches, context);

  const lesson = context.lessons.getLesson(bestMatch.slug);
  const verdict = findFigureVerdict(lesson, question, context.investor);
  const passages = verdict ? [] : selectPassages(lesson, bestMatch);
  const isNoteUsed = listUsedPassageIds(context.history, lesson.slug).includes(PERSONAL_NOTE_ID);
  const note = verdict ?? (isNoteUsed ? null : findPersonalNote(lesson, context.investor));
  const result = createLessonResult(
    lesson,
    {
      paragraphs: compact([
        emphasizeFirstSentence(passages.map(({ text }) => text).join('\n\n')),
        note?.text,
      ]),
      passageIds: [...passages.map(({ id }) => id), ...(note ? [PERSONAL_NOTE_ID] : [])],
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

function selectPassages(lesson: Lesson, match: LessonMatch): LessonPassage[] {
  const { commonMistake, simpleExplanation } = splitIntoPassages(lesson);
  const passage = locatePassage(lesson, match.passage.text);
  if (passage.id === commonMistake.id) {
    return [{ ...passage, text: `Here is a common mistake. ${passage.text}` }];
  }
  return countWords(passage.text) < MIN_STANDALONE_WORD_COUNT
    ? [passage, simpleExplanation]
    : [passage];
}

function compareConcepts(matches: readonly LessonMatch[], context: ToolContext): ToolResult {
  const sides = matches.map(({ slug, passage }) => {
    const lesson = context.lessons.getLesson(slug);
    return { lesson, passage: locatePassage(lesson, passage.text) };
  });
  const distinctSides = uniqBy(sides, ({ lesson }) => lesson.slug);
  const points = sides.map(({ passage }) => `- ${passage.text}`).join('\n');
  return {
    text: `**Here is how the two differ.**\n\n${points}`,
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
