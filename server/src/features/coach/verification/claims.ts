import { removeMarkdown } from '@keelson/core/coach/answerText';
import type { Intent } from '@keelson/core/coach/intents';
import { union } from 'es-toolkit';

import type { ParsedQuestion, RoutedQuestion } from '../understanding/question';
import { findStatedFigures, type StatedFigure } from './statedFigures';

export const SUBJECT_CATEGORIES = ['market', 'user', 'general'] as const;
type SubjectCategory = (typeof SUBJECT_CATEGORIES)[number];

/** What a figure is about. With both lists empty, it is only an illustration. */
export type Subject = { symbols: string[]; categories: SubjectCategory[] };

export type Claim = StatedFigure & { subject: Subject };

export type SymbolParser = (
  text: string,
) => Promise<Pick<ParsedQuestion, 'symbols' | 'proxySymbols' | 'unknownSymbols'>>;

/** Takes the sentences of one text in order, since "it" refers to an earlier subject. */
type ClaimReader = (sentence: string) => Promise<Claim[]>;

type Clause = { text: string; named: Subject };
type ReaderState = {
  impliedCategories: SubjectCategory[];
  subject: Subject;
  lastSymbols: string[];
};

export const NO_SUBJECT: Subject = { symbols: [], categories: [] };
export const GENERAL_SUBJECT: Subject = { symbols: [], categories: ['general'] };
export const MARKET_SUBJECT: Subject = { symbols: [], categories: ['market', 'general'] };

const TEACHING_INTENTS: Intent[] = ['lesson', 'greeting', 'out_of_scope'];
const PERSONAL_INTENTS: Intent[] = [
  'calculation',
  'portfolio_analysis',
  'suggestion',
  'goal_projection',
];

const CLAUSE_BOUNDARY_PATTERN = /[,;]\s|\s(?:and|but|while|whereas|versus|vs\.?|against)\s/i;
const PRONOUN_PATTERN = /\b(?:its?|the (?:stock|fund|company))\b/i;
const HYPOTHETICAL_PATTERN = /^\W*(?:if|say|let's say|suppose|imagine|for (?:example|instance))\b/i;
const MARKET_PATTERN =
  /\b(?:markets?(?! (?:cap|value|price))|sector|the fed|treasury|treasuries|(?:inflation|rates|yields) (?:is|are|was|were))\b/i;
/** Marks a statement of current fact, even about a security that the parser does not know. */
const CURRENT_FACT_PATTERN =
  /\b(?:today|currently|right now|this (?:week|month|year)|(?:trades|trading|closed) at)\b/i;
const USER_PATTERN =
  /\byour (?:portfolio|holding|position|share|stake|balance|debt|card|loan|saving|account|investment|net worth|total|gain|loss|(?:\w+ ){1,2}(?:is|are|was|were|has|have)\b)|\byou(?:['’]ve| have| currently| now)* (?:have|own|hold|owe|earned|gained|lost|made|saved)\b|\byou(?:['’]re| are) (?:up|down)\b/i;

export function hasSubject({ symbols, categories }: Subject): boolean {
  return symbols.length > 0 || categories.length > 0;
}

export function mergeSubjects(first: Subject, second: Subject): Subject {
  return {
    symbols: union(first.symbols, second.symbols),
    categories: union(first.categories, second.categories),
  };
}

/** What an answer to `question` is about until it names something else. */
export function getQuestionSubject({
  intent,
  symbols,
}: Pick<RoutedQuestion, 'intent' | 'symbols'>): Subject {
  if (PERSONAL_INTENTS.includes(intent)) return { symbols, categories: ['user', 'general'] };
  const isAboutMarket = !TEACHING_INTENTS.includes(intent) && symbols.length === 0;
  return isAboutMarket ? MARKET_SUBJECT : { symbols, categories: [] };
}

/** Gives each figure the subject that its clause names, or else the last one named before it. */
export function createClaimReader(questionSubject: Subject, parse: SymbolParser): ClaimReader {
  const state: ReaderState = {
    impliedCategories: questionSubject.categories,
    subject: questionSubject,
    lastSymbols: questionSubject.symbols,
  };
  let isInExample = false;

  return async (markdown) => {
    const sentence = convertToPlainText(markdown);
    if (HYPOTHETICAL_PATTERN.test(sentence)) {
      isInExample = true;
      state.subject = questionSubject;
      state.lastSymbols = questionSubject.symbols;
    }
    const clauses = await Promise.all(
      sentence.split(CLAUSE_BOUNDARY_PATTERN).map(async (text) => ({
        text,
        named: await findNamedSubject(text, isInExample, parse),
      })),
    );
    const defaultSubject =
      !isInExample && CURRENT_FACT_PATTERN.test(sentence) ? MARKET_SUBJECT : NO_SUBJECT;
    // An example runs to the end of its paragraph.
    isInExample &&= !sentence.includes('\n');
    return attributeFigures(clauses, state).map((claim) =>
      hasSubject(claim.subject) ? claim : { ...claim, subject: defaultSubject },
    );
  };
}

/** Reads the `clauses` of one sentence, and advances `state` past them. */
function attributeFigures(clauses: Clause[], state: ReaderState): Claim[] {
  // In "At $200, Apple is …" the figure comes before its subject.
  const firstNamed = clauses.find(({ named }) => hasSubject(named))?.named ?? NO_SUBJECT;
  state.subject = mergeSubjects(state.subject, firstNamed);
  // In "AAPL and MSFT rose 2%" one figure has the subjects of several clauses.
  let unquantified = NO_SUBJECT;

  return clauses.flatMap(({ text, named }) => {
    const figures = findStatedFigures(text);
    if (hasSubject(named)) state.subject = mergeSubjects(unquantified, named);
    if (named.symbols.length > 0) state.lastSymbols = named.symbols;
    unquantified = figures.length > 0 ? NO_SUBJECT : mergeSubjects(unquantified, named);
    const subject = mergeSubjects(state.subject, {
      symbols: PRONOUN_PATTERN.test(text) ? state.lastSymbols : [],
      categories: hasSubject(named) ? [] : state.impliedCategories,
    });
    return figures.map((figure) => ({ ...figure, subject }));
  });
}

async function findNamedSubject(
  clause: string,
  isHypothetical: boolean,
  parse: SymbolParser,
): Promise<Subject> {
  const { symbols, proxySymbols, unknownSymbols } = await parse(clause);
  const categories: SubjectCategory[] = [];
  if (proxySymbols.length > 0 || MARKET_PATTERN.test(clause)) categories.push('market');
  if (!isHypothetical && USER_PATTERN.test(clause)) categories.push('user');
  return { symbols: [...symbols, ...proxySymbols, ...unknownSymbols], categories };
}

/** Removes what could hide a figure from a pattern but not from a reader: `$**9**99`, `＄９９９`. */
function convertToPlainText(markdown: string): string {
  return removeMarkdown(markdown.normalize('NFKC')).replace(/\p{Cf}/gu, '');
}
