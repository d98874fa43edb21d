import { joinSentences } from '@keelson/core/formatting/text';
import { intersection, isEqual, maxBy } from 'es-toolkit';

import { splitWords, stemWord } from '../../../../text/words';
import { listSubjectStems } from '../../../lessons/retrieval/lessonVocabulary';
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolResult, Turn } from '../tool';

const SENTENCE_BOUNDARY_PATTERN = /(?<=\.)\s+/;

/**
 * A follow-up that gets the last answer's card again asks about one part of that answer ("which
 * pays most?"). Returns `result` led by the sentence that shares the most words with `question`.
 */
export function refocusAnswer(
  result: ToolResult,
  question: RoutedQuestion,
  history: Turn[],
): ToolResult {
  if (!isRepeatedAnswer(result, question, history)) return result;
  const [, headline = '', ...bodyParts] = result.text.split('**');
  const sentences = bodyParts.join('').trim().split(SENTENCE_BOUNDARY_PATTERN);
  const askedSentence = maxBy([headline, ...sentences], (sentence) =>
    countSharedWords(sentence, question.text),
  );
  if (askedSentence === headline || askedSentence?.startsWith('-')) return result;
  return { ...result, text: joinSentences(`**${askedSentence}**`, headline) };
}

export function isRepeatedAnswer(
  { cards }: ToolResult,
  question: RoutedQuestion,
  history: Turn[],
): boolean {
  const lastTurn = history.at(-1);
  if (!question.previous || lastTurn?.question.topic !== question.topic || !cards[0]) return false;
  // A stored card has been through JSON, which drops undefined fields.
  return (
    lastTurn.question.text !== question.text &&
    isEqual(lastTurn.cards[0], JSON.parse(JSON.stringify(cards[0])))
  );
}

/** Function words count only beside a shared subject word. */
function countSharedWords(sentence: string, questionText: string): number {
  const sharesSubject =
    intersection(listSubjectStems(questionText), listSubjectStems(sentence)).length > 0;
  const listStems = (text: string): string[] => splitWords(text).map(stemWord);
  return sharesSubject ? intersection(listStems(questionText), listStems(sentence)).length : 0;
}
