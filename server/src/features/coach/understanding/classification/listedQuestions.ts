import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';

import { splitWords } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { collectLessonWords } from '../../../lessons/retrieval/lessonVocabulary';
import { createEntityIndex } from '../parsing/entityIndex';
import { maskText } from '../parsing/maskText';
import { EXPLANATION_ROUTE, formatRoute, parseRoute, type Route } from '../topics';
import { loadExamples } from './examples';

/** Returns the fixed route of a message made of `words`, if it has one. */
export type ListedRouteFinder = (words: string[], isAfterLesson: boolean) => Route | undefined;

/** The text of a button starts with a capital letter; most other examples do not. */
const BUTTON_TEXT_PATTERN = /^[A-Z]/;

/** Fixes the route of every question that the app can offer as a button, whatever the model says. */
export function createListedRouteFinder(lessons: readonly RetrievableLesson[]): ListedRouteFinder {
  const splitExample = createExampleSplitter(lessons);
  const createKey = (text: string): string => splitExample(text).join(' ');
  const lessonQuestionKeys = new Set(lessons.flatMap(listOfferedQuestions).map(createKey));
  const routeNameByKey = new Map(
    loadExamples()
      .filter(({ text, distress }) => !distress && BUTTON_TEXT_PATTERN.test(text))
      .map((example) => [createKey(example.text), formatRoute(example)]),
  );

  return (words, isAfterLesson) => {
    const key = words.join(' ');
    const routeName = routeNameByKey.get(key);
    // After a lesson, "Should I save or invest?" is its next question and not a request for advice.
    if (lessonQuestionKeys.has(key) && (isAfterLesson || !routeName)) return EXPLANATION_ROUTE;
    return routeName ? parseRoute(routeName) : undefined;
  };
}

/** The returned function masks the figures of an example, which has placeholders for its names. */
export function createExampleSplitter(
  lessons: readonly RetrievableLesson[],
): (text: string) => string[] {
  const lessonWords = collectLessonWords(lessons);
  const isLessonWord = (word: string): boolean => lessonWords.has(word);
  const entityIndex = createEntityIndex({ instruments: [], funds: [], isLessonWord });
  return (text) => splitWords(maskText(text, entityIndex).template);
}

function listOfferedQuestions({ title, questions }: RetrievableLesson): string[] {
  return [createLessonRequest(title), ...questions.map(({ question }) => question)];
}
