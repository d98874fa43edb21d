import { capitalizeFirst, type OptionalSentence } from '@keelson/core/formatting/text';
import { isEqual, pick } from 'es-toolkit';

import type { RoutedQuestion } from '../understanding/question';

/** A sentence that an answer can state. One that starts with "It" or "Its" is about the subject. */
export type Fact = {
  text: OptionalSentence;
  /** Matches a question that asks for this fact. */
  cue?: RegExp;
  /** Whether the fact is stated only when `cue` matches. */
  isCueRequired?: boolean;
};

const SUBJECT_PATTERN = /^It(s?) /;
const MORE_PATTERN =
  /^(?:tell me )?more(?: details?| please)?\W*$|^(?:go on|what else|anything else|why)\W*$/i;

/**
 * Orders `facts` into the sentences of an answer. The first fact whose cue matches `question` leads,
 * and otherwise the first that needs no cue. The lead names `subjectName` in place of "It".
 * "Tell me more" gets the facts about the subject that need a cue.
 */
export function orderFacts(
  question: RoutedQuestion,
  facts: Fact[],
  subjectName?: string,
): [string, ...string[]] {
  const knownFacts = facts.flatMap((fact) => (fact.text ? { ...fact, text: fact.text } : []));
  const defaultFacts = knownFacts.filter(({ isCueRequired }) => !isCueRequired);
  const askedFact = findAskedFact(question, knownFacts);
  const [nextFact, ...furtherFacts] = knownFacts.filter(
    ({ isCueRequired, text }) => isCueRequired && SUBJECT_PATTERN.test(text),
  );
  if (!askedFact && nextFact && asksForMore(question))
    return [nameSubject(nextFact.text, subjectName), ...furtherFacts.map(({ text }) => text)];

  const lead = askedFact ?? defaultFacts[0];
  // A narrow question needs only the main fact beside its answer.
  const details = defaultFacts
    .filter((fact) => fact !== lead)
    .slice(0, lead?.isCueRequired ? 1 : undefined);
  return [nameSubject(lead?.text ?? '', subjectName), ...details.map(({ text }) => text)];
}

/** Like `orderFacts`, with the lead in bold. */
export function stateFacts(
  question: RoutedQuestion,
  facts: Fact[],
  subjectName?: string,
): string[] {
  const [lead, ...details] = orderFacts(question, facts, subjectName);
  return [`**${lead}**`, ...details];
}

export function asksForMore({ text, topic, previous }: RoutedQuestion): boolean {
  return previous?.topic === topic && MORE_PATTERN.test(text);
}

/** The question whose request "and AMD?" repeats for another subject; null for any other question. */
function findRepeatedQuestion(question: RoutedQuestion): RoutedQuestion | null {
  const { previous, topic } = question;
  const getSubjects = (entry: RoutedQuestion): object =>
    pick(entry, ['symbols', 'proxySymbols', 'fundIds']);
  return previous?.topic === topic && !isEqual(getSubjects(question), getSubjects(previous))
    ? previous
    : null;
}

function findAskedFact<Entry extends Fact>(
  question: RoutedQuestion,
  facts: Entry[],
): Entry | undefined {
  const repeatedQuestion = findRepeatedQuestion(question);
  return (
    facts.find(({ cue }) => cue?.test(question.text.toLowerCase())) ??
    (repeatedQuestion ? findAskedFact(repeatedQuestion, facts) : undefined)
  );
}

function nameSubject(sentence: string, subjectName: string | undefined): string {
  if (!subjectName) return sentence;
  return sentence.replace(SUBJECT_PATTERN, (_match, possessive: string) =>
    capitalizeFirst(possessive ? `for ${subjectName}, the ` : `${subjectName} `),
  );
}
