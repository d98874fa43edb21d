import type { Lesson } from '@keelson/core/api/lessons';

import type { Turn } from '../../tool';

/** A part of a lesson that can be quoted alone. Its `id` is unique within the lesson. */
export type LessonPassage = { id: string; text: string };

type LessonPassages = Record<
  'summary' | 'simpleExplanation' | 'example' | 'commonMistake',
  LessonPassage
> & {
  paragraphs: LessonPassage[];
  definitions: (LessonPassage & { term: string })[];
  answers: (LessonPassage & { question: string })[];
};

/** A sentence ends before a capital, digit or amount, but not at an abbreviation such as "U.S.". */
const FIRST_SENTENCE_PATTERN = /^.+?(?<!\b(?:U\.S|vs|Mr|Inc|Co))[.!?:]["”]?(?=\s+[A-Z0-9$"“-]|$)/;

export function splitIntoPassages(lesson: Lesson): LessonPassages {
  return {
    summary: { id: 'summary', text: lesson.summary },
    simpleExplanation: { id: 'simple_explanation', text: lesson.simple_explanation },
    example: { id: 'example', text: lesson.example },
    commonMistake: { id: 'common_mistake', text: lesson.common_mistake },
    // A list stays with the paragraph that introduces it.
    paragraphs: lesson.explanation
      .split(/\n\n(?!- |\d+\. )/)
      .map((text, index) => ({ id: `paragraph:${index}`, text })),
    definitions: lesson.terms.map(({ term, definition }, index) => ({
      id: `term:${index}`,
      text: definition,
      term,
    })),
    answers: lesson.questions.map(({ question, answer }, index) => ({
      id: `question:${index}`,
      text: answer,
      question,
    })),
  };
}

/** Returns the passage that contains `excerpt`, or else the summary. */
export function locatePassage(lesson: Lesson, excerpt: string): LessonPassage {
  const passages = splitIntoPassages(lesson);
  const candidates: LessonPassage[] = Object.values(passages).flat();
  return (
    candidates.find(({ text }) => text === excerpt) ??
    candidates.find(({ text }) => text.includes(excerpt)) ??
    passages.summary
  );
}

export function listUsedPassageIds(history: readonly Turn[], slug: string): string[] {
  return history
    .flatMap(({ cards }) => cards)
    .flatMap((card) => (card.type === 'lesson' && card.slug === slug ? card.passage_ids : []));
}

/** Removes other bold spans, since the direct answer is the only bold text of a reply. */
export function emphasizeFirstSentence(text: string): string {
  return text.replaceAll('**', '').replace(FIRST_SENTENCE_PATTERN, '**$&**');
}

/** Removes a first sentence of the form "A `term` is …". `term` is in lower case. */
export function removeLeadingDefinition(text: string, term: string): string {
  const plainText = text.replaceAll('**', '');
  const opening = plainText.toLowerCase().replace(/^(?:an?|the) /, '');
  const isDefinition = opening.startsWith(`${term} is `) || opening.startsWith(`${term} are `);
  return isDefinition ? plainText.replace(FIRST_SENTENCE_PATTERN, '').trim() : text;
}
