import type { Lesson } from '@keelson/core/api/lessons';

import { countWords } from '../../../../../text/words';
import type { ToolContext, ToolResult } from '../../tool';
import { createCalculatorCard, createLessonCard } from '../lessonReferences';
import { createLessonResult, createTeachingQuestion } from './lessonResult';
import {
  emphasizeFirstSentence,
  type LessonPassage,
  listUsedPassageIds,
  splitIntoPassages,
} from './passages';

/** "Go deeper" adds a further paragraph only if the reply stays within this many words. */
const MAX_DEEPER_WORD_COUNT = 100;
const SIMPLER_DEFINITION_COUNT = 3;

export function simplifyLesson(lesson: Lesson, context: ToolContext): ToolResult {
  const { simpleExplanation, definitions } = splitIntoPassages(lesson);
  if (isPassageUnused(simpleExplanation, lesson, context)) {
    const paragraphs = [emphasizeFirstSentence(simpleExplanation.text)];
    return createLessonResult(lesson, { paragraphs, passageIds: [simpleExplanation.id] }, context);
  }
  const unusedDefinitions = definitions
    .slice(0, SIMPLER_DEFINITION_COUNT)
    .filter((passage) => isPassageUnused(passage, lesson, context));
  if (unusedDefinitions.length === 0) return giveExample(lesson, context);
  return createLessonResult(
    lesson,
    {
      paragraphs: [
        "**Let's take it one word at a time.**",
        unusedDefinitions.map(({ text }) => `- ${text}`).join('\n'),
      ],
      passageIds: unusedDefinitions.map(({ id }) => id),
    },
    context,
  );
}

export function giveExample(lesson: Lesson, context: ToolContext): ToolResult {
  const { example, commonMistake } = splitIntoPassages(lesson);
  const passage = [example, commonMistake].find((candidate) =>
    isPassageUnused(candidate, lesson, context),
  );
  if (!passage) return deepenLesson(lesson, context);
  const isExample = passage === example;
  const introduction = isExample
    ? '**Here is an example.**'
    : '**Here is how it often goes wrong.**';
  return createLessonResult(
    lesson,
    {
      paragraphs: [`${introduction} ${passage.text}`],
      passageIds: [passage.id],
      extraCard:
        isExample && lesson.calculator
          ? createCalculatorCard(lesson.calculator, lesson.calculator_inputs)
          : undefined,
    },
    context,
  );
}

/** Goes through the explanation, then the lesson's questions, then offers a related lesson. */
export function deepenLesson(lesson: Lesson, context: ToolContext): ToolResult {
  const { paragraphs, answers } = splitIntoPassages(lesson);
  const isUnused = (passage: LessonPassage): boolean => isPassageUnused(passage, lesson, context);

  const nextParagraphs = takeLeadingPassages(paragraphs.filter(isUnused));
  if (nextParagraphs.length > 0) {
    const text = emphasizeFirstSentence(nextParagraphs.map((passage) => passage.text).join('\n\n'));
    const passageIds = nextParagraphs.map(({ id }) => id);
    return createLessonResult(lesson, { paragraphs: [text], passageIds }, context);
  }
  const answer = answers.find(isUnused);
  if (!answer) return offerRelatedLesson(lesson, context);
  const text = `**People also ask: ${answer.question}** ${answer.text}`;
  return createLessonResult(lesson, { paragraphs: [text], passageIds: [answer.id] }, context);
}

/** Asks the lesson's questions, then those of related lessons, then the rest of the curriculum's. */
export function askQuizQuestion(startLesson: Lesson, context: ToolContext): ToolResult {
  const { getLesson, listLessons } = context.lessons;
  for (const lesson of [startLesson, ...startLesson.related.map(getLesson), ...listLessons()]) {
    const usedIds = listUsedPassageIds(context.history, lesson.slug);
    for (const [index, quizQuestion] of lesson.quiz.entries()) {
      const passageId = `quiz:${index}`;
      if (usedIds.includes(passageId)) continue;
      const text = `**Here is one from “${lesson.title}”.** Tap your answer and I'll tell you why.`;
      const result = createLessonResult(
        lesson,
        {
          paragraphs: [text],
          passageIds: [passageId],
          extraCard: { type: 'quiz', ...quizQuestion },
        },
        context,
      );
      return { ...result, cards: result.cards.toReversed() };
    }
  }
  return offerRelatedLesson(startLesson, context);
}

function offerRelatedLesson(lesson: Lesson, context: ToolContext): ToolResult {
  const [relatedLesson] = lesson.related.map(context.lessons.getLesson);
  return createLessonResult(
    lesson,
    {
      paragraphs: ['**We have covered this whole lesson.** The second one below builds on it.'],
      passageIds: [],
      extraCard: relatedLesson && createLessonCard(relatedLesson),
      followUp: relatedLesson && createTeachingQuestion(relatedLesson),
    },
    context,
  );
}

function isPassageUnused(
  { id }: LessonPassage,
  { slug }: Lesson,
  { history }: ToolContext,
): boolean {
  return !listUsedPassageIds(history, slug).includes(id);
}

function takeLeadingPassages(passages: readonly LessonPassage[]): LessonPassage[] {
  const leadingPassages: LessonPassage[] = [];
  let wordCount = 0;
  for (const passage of passages) {
    wordCount += countWords(passage.text);
    if (leadingPassages.length > 0 && wordCount > MAX_DEEPER_WORD_COUNT) break;
    leadingPassages.push(passage);
  }
  return leadingPassages;
}
