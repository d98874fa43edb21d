import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { compact, uniq } from 'es-toolkit';

import { countWords } from '../../../../text/words';
import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import { answerQuote } from '../market/answerQuote';
import type { ToolContext, ToolResult, Turn } from '../tool';
import { splitAlternatives } from './calculations/alternatives';
import { type Calculation, InvalidInputError } from './calculations/calculation';
import { compareOutcomes } from './calculations/compareOutcomes';
import { resolveSavingsRate, resolveUnitlessNumber } from './calculations/impliedFigures';
import { isAboutCashAccount, resolveQuotedRate } from './calculations/impliedRates';
import { loadSecurityYield } from './calculations/securityYield';
import { selectSolver } from './calculations/selectSolver';
import { listContinuedQuestions } from './calculations/typedFigures';
import { listUnusedFigures } from './calculations/unusedFigures';
import { type InvestorDataKind, loadInvestorSource } from './investorSource';
import { createLessonCard } from './lessonReferences';
import { createLessonQuestion } from './teaching/lessonResult';

type Question = RoutedQuestion<'calculation'>;
type Assumption = { description: string; dataKind?: InvestorDataKind };

const CALCULATION_SOURCE = {
  title: 'Calculated from the figures in this answer',
  as_of: null,
  url: null,
};

const EXAMPLE_QUESTIONS: SuggestedQuestion[] = [
  { text: 'What does $200 a month at 7% become in 30 years?', intent: 'calculation' },
  { text: 'What is my gain if I bought at $42 and sold at $57?', intent: 'calculation' },
];

/** "With a 1% fee?" is too short to stand alone, although nothing in it refers back. */
const MAX_FRAGMENT_WORD_COUNT = 5;

const PAST_INVESTMENT_PATTERN =
  /\b(?:ago|since|had|bought|invested|last year)\b|\bput\b.*\bin 20\d\d\b/i;

export async function answerCalculation(
  routedQuestion: Question,
  context: ToolContext,
): Promise<ToolResult> {
  if (isAboutPastInvestment(routedQuestion)) {
    return answerQuote({ ...routedQuestion, intent: 'quote', topic: 'performance' }, context);
  }
  const question = completeQuestion(routedQuestion, context.history);
  const securityYield = await loadSecurityYield(question, context);
  const isAboutCash = isAboutCashAccount(question, context);

  function solveQuestion(alternative: Question, assumptions: Assumption[] = []): Calculation {
    const questions = listContinuedQuestions(alternative);
    const text = questions
      .map((continuedQuestion) => continuedQuestion.text.toLowerCase())
      .join(' ');
    const solveRequest = selectSolver(alternative.topic, text);
    return solveRequest({
      questions,
      text,
      latestText: alternative.text.toLowerCase(),
      investor: context.investor,
      currentYear: context.now.getUTCFullYear(),
      securityYield,
      isAboutCash,
      assumeValue(value, description, dataKind) {
        assumptions.push({ description, dataKind });
        return value;
      },
    });
  }

  try {
    const assumptions: Assumption[] = [];
    const calculation = solveWithComparison(
      question,
      (alternative) => solveQuestion(alternative, assumptions),
      context,
    );
    const unusedFigures = calculation.isParsedFromText
      ? []
      : listUnusedFigures(question, (variant) =>
          solveWithComparison(variant, solveQuestion, context),
        );
    const result = await createCalculationResult(calculation, assumptions, unusedFigures, context);
    return { ...result, sources: compact([...result.sources, securityYield?.source]) };
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    return createTextResult(`**I can't work that one out.** ${error.message}.`, EXAMPLE_QUESTIONS);
  }
}

/** "$1,000 in NVDA 5 years ago" needs the security's actual return, not an assumed one. */
function isAboutPastInvestment({
  symbols,
  proxySymbols,
  lookback,
  amounts,
  rates,
  text,
}: Question): boolean {
  const hasOneLumpSum =
    amounts.length === 1 && amounts[0]?.cadence === 'once' && rates.length === 0;
  const namesSecurity = symbols.length + proxySymbols.length > 0;
  return namesSecurity && hasOneLumpSum && lookback !== null && PAST_INVESTMENT_PATTERN.test(text);
}

/**
 * Resolves the implied figures of `question` and of the calculations that it continues, since
 * `history` stores each question as it was routed.
 */
function completeQuestion(question: Question, allTurns: readonly Turn[]): Question {
  const history = dropInterruptions(allTurns, question);
  const latestTurn = history.at(-1);
  if (latestTurn?.question.intent === 'market_overview' && question.previous) {
    return resolveQuotedRate(question, latestTurn);
  }
  if (!latestTurn || !isCalculation(latestTurn.question) || !continuesTurn(question, latestTurn)) {
    return resolveSavingsRate(question);
  }
  const previous = completeQuestion(latestTurn.question, history.slice(0, -1));
  const followUp = resolveSavingsRate({ ...question, previous });
  const previousCard = latestTurn.cards.find((card) => card.type === 'calculator');
  return previousCard ? resolveUnitlessNumber(followUp, previousCard) : followUp;
}

/** Drops the turns, such as "why?" and "thanks", that follow the one which `question` continues. */
function dropInterruptions(history: readonly Turn[], { previous }: Question): readonly Turn[] {
  const index = history.findLastIndex(({ question }) => question.text === previous?.text);
  return index === -1 ? history : history.slice(0, index + 1);
}

function isCalculation(question: RoutedQuestion): question is Question {
  return question.intent === 'calculation';
}

function continuesTurn({ previous, amounts, text }: Question, turn: Turn): boolean {
  const isFragment = amounts.length === 0 && countWords(text) <= MAX_FRAGMENT_WORD_COUNT;
  return isFragment || previous?.text === turn.question.text;
}

/** Compares the two figures of "A vs B" with each other, and a follow-up with the answer before. */
function solveWithComparison(
  question: Question,
  solveQuestion: (question: Question) => Calculation,
  { history }: ToolContext,
): Calculation {
  const [firstQuestion, secondQuestion] = splitAlternatives(question);
  const first = solveQuestion(firstQuestion);
  if (secondQuestion) {
    const second = solveQuestion(secondQuestion);
    const difference = compareOutcomes(second.card, first.card);
    return {
      ...first,
      answer: `${first.answer} ${second.answer}`,
      reason: difference ? `The second means ${difference}.` : 'The card below shows the first.',
      variations: first.variations.slice(-1),
    };
  }
  const previousCard = dropInterruptions(history, question)
    .at(-1)
    ?.cards.find((card) => card.type === 'calculator');
  const difference =
    question.previous && !first.hasComparison && compareOutcomes(first.card, previousCard);
  return {
    ...first,
    reason: joinSentences(difference && `That is ${difference} than before.`, first.reason),
  };
}

async function createCalculationResult(
  { answer, reason, card, lessonSlug, variations }: Calculation,
  assumptions: readonly Assumption[],
  unusedFigures: string[],
  context: ToolContext,
): Promise<ToolResult> {
  const lesson = context.lessons.getLesson(lessonSlug);
  const descriptions = uniq(assumptions.map(({ description }) => description));
  const assumptionNote =
    descriptions.length > 0 &&
    `I assumed ${joinList(descriptions)}. You can tell me other figures.`;
  // An unused figure usually means that the question was misread, so the result is not the lead.
  const paragraph =
    unusedFigures.length > 0
      ? `**I'm not sure where to put your ${joinList(unusedFigures)}.** Here is the rest: ${answer} If that isn't what you meant, ask again with a word for each figure.`
      : `**${answer}** ${reason}`;
  const dataKinds = uniq(compact(assumptions.map(({ dataKind }) => dataKind)));
  const investorSources = await Promise.all(
    dataKinds.map((dataKind) => loadInvestorSource(dataKind, context)),
  );
  return {
    text: compact([paragraph, assumptionNote]).join('\n\n'),
    figures: [],
    cards: [card, createLessonCard(lesson)],
    sources: [CALCULATION_SOURCE, ...investorSources],
    followUps: [
      ...variations.map((text): SuggestedQuestion => ({ text, intent: 'calculation' })),
      ...lesson.questions
        .slice(0, variations.length > 0 ? 1 : 2)
        .map(({ question }) => createLessonQuestion(question)),
    ],
  };
}
