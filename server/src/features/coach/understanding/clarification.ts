import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';
import { formatDecimal } from '@keelson/core/formatting/numbers';

import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { loadExamples } from './classification/examples';
import type { Classification, ScoredLabel } from './classification/intentClassifier';
import type { ParsedQuestion, SuggestedQuestion } from './question';
import { isSmallTalk } from './routeSubjects';
import type { Topic } from './topics';

type LessonSource = Pick<LessonLibrary, 'getLesson' | 'retrieveLessons'>;

const MIN_CONFIDENT_SCORE = 0.28;
const MIN_CONFIDENT_MARGIN = 0.06;
const MAX_CHOICE_COUNT = 3;
const UNOFFERED_TOPICS: Topic[] = ['other_user', 'rationale', 'assumptions', 'situation_update'];

/** Returns the likeliest readings of `question`, or none when `classification` is confident. */
export function listClarificationChoices(
  question: ParsedQuestion,
  { label, alternatives }: Pick<Classification, 'label' | 'alternatives'>,
  lessons: LessonSource,
): SuggestedQuestion[] {
  const margin = label.score - (alternatives[0]?.score ?? 0);
  if (label.score >= MIN_CONFIDENT_SCORE || margin >= MIN_CONFIDENT_MARGIN) return [];
  const choices = [label, ...alternatives]
    .filter(({ score }) => score > 0)
    .flatMap((candidate) => createChoice(candidate, question, lessons) ?? [])
    .slice(0, MAX_CHOICE_COUNT);
  return choices.length > 1 ? choices : [];
}

function createChoice(
  label: ScoredLabel,
  question: ParsedQuestion,
  lessons: LessonSource,
): SuggestedQuestion | null {
  if (
    label.intent === 'continuation' ||
    isSmallTalk(label) ||
    UNOFFERED_TOPICS.includes(label.topic)
  ) {
    return null;
  }
  if (label.intent === 'lesson') return createLessonChoice(question, lessons);
  const { intent, topic } = label;
  const firstExample = loadExamples().find(
    (example) => example.label.intent === intent && example.label.topic === topic,
  );
  const text = fillPlaceholders(firstExample?.text ?? '', question);
  return text === '' || text.includes('{') ? null : { text, intent, topic };
}

function createLessonChoice(
  { text }: ParsedQuestion,
  lessons: LessonSource,
): SuggestedQuestion | null {
  const [match] = lessons.retrieveLessons(text).matches;
  return match
    ? { text: createLessonRequest(lessons.getLesson(match.slug).title), intent: 'lesson' }
    : null;
}

/** A placeholder for which `question` has no value stays in the text. */
function fillPlaceholders(template: string, { symbols, amounts }: ParsedQuestion): string {
  const textWithSymbols = symbols.reduce(
    (text, symbol) => text.replace('{security}', symbol),
    template,
  );
  const [amount] = amounts;
  return amount
    ? textWithSymbols.replace('{amount}', () => `$${formatDecimal(amount.value)}`)
    : textWithSymbols;
}
