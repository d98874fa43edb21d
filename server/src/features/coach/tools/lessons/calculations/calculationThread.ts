import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { omit, pick } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { listContinuedQuestions } from '../../continuedQuestions';
import type { ToolContext, Turn } from '../../tool';
import type { CalculationTopic, Solver } from './calculation';
import { loadMarketInputs, type MarketInputs } from './marketInputs';
import { readQuotedInputs } from './quotedInputs';
import type { Inputs } from './reading/inputs';
import { isAmount, readTypedNumbers, type TypedNumber } from './reading/typedNumbers';
import { MAX_FRAGMENT_WORD_COUNT, selectSolver } from './selectSolver';
import { type CalculationState, type SolvedMessage, solveMessage } from './solveMessage';
import { debtSolver } from './solvers/debtSolver';
import { doublingTimeSolver } from './solvers/doublingTimeSolver';
import { feeDragSolver } from './solvers/feeDragSolver';
import { growthSolver } from './solvers/growthSolver';
import { PRICE_LIMIT_PATTERN } from './solvers/priceLimit';
import { savingsTargetSolver } from './solvers/savingsTargetSolver';

type SolvableQuestion = RoutedQuestion<'calculation'> & { topic: CalculationTopic };

/** One answered message of a calculation. */
export type CalculationStep = SolvedMessage & {
  /** The step that this one continues. */
  previous: CalculationStep | null;
  marketInputs: MarketInputs | null;
};

/** These describe one pot of money, so its deposits carry over from one to another. */
const SAVING_SOLVERS = [growthSolver, savingsTargetSolver, doublingTimeSolver, feeDragSolver];

/** After this many turns on other subjects, a follow-up no longer continues a calculation. */
const MAX_INTERRUPTION_COUNT = 3;
/** A message with this many numbers states a whole calculation, unless it says "and" or "with". */
const SELF_CONTAINED_NUMBER_COUNT = 3;
const CONTINUATION_PATTERN = /^(?:and|but|with|plus|ok|what (?:if|about)|how about|actually|no)\b/;

const CASH_LESSON_SLUGS = [
  'savings-accounts',
  'cds-and-money-market-funds',
  'treasuries',
  'apr-and-apy',
];
const CASH_PATTERN =
  /\b(?:hysa|apy|cds?|savings account|in savings|high.yield savings|treasur\w+|t[ -]?bills?|with interest)\b|(?<!compound )\binterest (?:on|will|would|do|does|from|earned)\b/;
const INVESTING_PATTERN = /\b(?:stocks?|the market|invest\w*|index|etfs?|401k|ira)\b/;

export function isSolvable(question: RoutedQuestion): question is SolvableQuestion {
  return question.intent === 'calculation' && question.topic !== 'breakdown';
}

/**
 * Solves each calculation of the thread in order, ending with `question`, and returns the last step.
 * Nothing is stored between messages, since the questions determine every step.
 */
export async function solveThread(
  question: RoutedQuestion,
  context: ToolContext,
): Promise<CalculationStep | null> {
  let step: CalculationStep | null = null;
  let interruptions: Turn[] = [];
  for (const turn of listTurns(question, context.history)) {
    if (isSolvable(turn.question)) {
      const isRecent: boolean = interruptions.length <= MAX_INTERRUPTION_COUNT;
      step = await solveStep(turn.question, isRecent ? step : null, interruptions.at(-1), context);
      interruptions = [];
    } else if (!['calculation', 'greeting'].includes(turn.question.intent)) {
      interruptions.push(turn);
    }
  }
  return step;
}

/** `history` holds the recent turns only. Its first question links to the earlier ones. */
function listTurns(question: RoutedQuestion, history: Turn[]): Turn[] {
  const olderQuestions = history[0] ? listContinuedQuestions(history[0].question).slice(0, -1) : [];
  return [
    ...olderQuestions.map((older) => ({ question: older, cards: [] })),
    ...history,
    { question, cards: [] },
  ];
}

/** `interruption` is the turn just before `question`, when that turn is not a calculation. */
async function solveStep(
  question: SolvableQuestion,
  lastStep: CalculationStep | null,
  interruption: Turn | undefined,
  context: ToolContext,
): Promise<CalculationStep> {
  const text = normalizeText(question.text);
  const numbers = readTypedNumbers(text, context.now);
  const hasAmount = numbers.some(isAmount);
  const isFollowUp = continuesThread(question, text, numbers);
  const referredTurn = isFollowUp ? interruption : undefined;
  // "What would 10k earn at that rate?" is about the market answer, not an earlier calculation.
  const startsFromMarket =
    hasAmount && /market_overview|quote|comparison/.test(referredTurn?.question.intent ?? '');
  const previous = isFollowUp && !startsFromMarket ? lastStep : null;

  const routedSolver = selectSolver(question.topic, text, previous?.state.solver);
  // After "how much house can I afford?", "what about on 150k a year?" gives the pay.
  const earlierTexts = referredTurn ? [referredTurn.question.text] : (previous?.state.texts ?? []);
  const continuesPriceLimit =
    PRICE_LIMIT_PATTERN.test(earlierTexts.join(' ')) && !routedSolver.cue.test(text);
  const solver = continuesPriceLimit ? debtSolver : routedSolver;
  let state = carryState(previous?.state, solver, text, hasAmount);
  if (state.texts.length === 0 && interruption?.cards.some(isCashCard))
    state = { ...state, isAboutCash: true };
  if (referredTurn) state = applyReferredTurn(state, referredTurn, context);
  state = applyAccountType(state, text);

  const marketInputs = await loadMarketInputs(question, interruption?.question, solver, context);
  if (marketInputs && marketInputs.description !== previous?.marketInputs?.description)
    state = addInputs(state, marketInputs.inputs);
  return { ...solveMessage(text, state, context), previous, marketInputs };
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

/** A short message without an amount, such as "with a 1% fee?", cannot stand alone. */
function continuesThread(
  { previous }: RoutedQuestion,
  text: string,
  numbers: TypedNumber[],
): boolean {
  if (CONTINUATION_PATTERN.test(text) && previous) return true;
  if (numbers.length >= SELF_CONTAINED_NUMBER_COUNT) return false;
  return (
    previous !== null ||
    (numbers.length <= 1 &&
      !numbers.some(isAmount) &&
      text.split(' ').length <= MAX_FRAGMENT_WORD_COUNT)
  );
}

function carryState(
  earlier: CalculationState | undefined,
  solver: Solver,
  text: string,
  hasAmount: boolean,
): CalculationState {
  const empty = { solver, inputs: {}, facts: {}, cadences: {}, texts: [], isAboutCash: false };
  if (!earlier) return empty;
  if (earlier.solver === solver) return earlier;

  const carriedInputs = solver.carryFacts?.(earlier.facts, text) ?? {};
  if (SAVING_SOLVERS.includes(earlier.solver) && SAVING_SOLVERS.includes(solver))
    return addInputs({ ...empty, ...pick(earlier, ['cadences', 'isAboutCash']) }, carriedInputs);
  // "What if I invest the $700 difference?" replaces the earlier money instead of adding to it.
  const inputs = hasAmount ? omit(carriedInputs, ['amount', 'monthlyAmount']) : carriedInputs;
  const keepsBalance = !SAVING_SOLVERS.includes(solver);
  return { ...empty, facts: carriedInputs, inputs: keepsBalance ? carriedInputs : inputs };
}

/** Takes the figures that `turn` quoted or that the user typed in it. */
function applyReferredTurn(
  state: CalculationState,
  turn: Turn,
  context: ToolContext,
): CalculationState {
  const { intent, topic, text } = turn.question;
  const isNewCalculation = state.texts.length === 0;
  if (intent === 'lesson' && !isNewCalculation) return state;

  const quotedInputs = pick(
    readQuotedInputs(turn),
    state.solver.slots.map(({ name }) => name),
  );
  const quotedState = addInputs(state, quotedInputs);

  // The "10 year" of a yield is not a time span, and money to invest is not a debt.
  const hasOwnFigures =
    intent !== 'market_overview' && !(topic === 'invest_amount' && state.solver === debtSolver);
  if (!hasOwnFigures) return quotedState;
  const { inputs, cadences, texts } = solveMessage(normalizeText(text), quotedState, context).state;
  return addInputs({ ...quotedState, cadences, texts }, inputs);
}

function isCashCard(card: CoachCard): boolean {
  return (
    card.type === 'treasury_yields' ||
    (card.type === 'lesson' && CASH_LESSON_SLUGS.includes(card.slug))
  );
}

/** "And in stocks?" after a savings account calls for another rate. */
function applyAccountType(state: CalculationState, text: string): CalculationState {
  const isAboutCash =
    CASH_PATTERN.test(text) || (state.isAboutCash && !INVESTING_PATTERN.test(text));
  if (isAboutCash === state.isAboutCash) return state;
  const keepsRate = !/\b(?:in|with|invested)\b/.test(text);
  return {
    ...state,
    isAboutCash,
    inputs: keepsRate ? state.inputs : omit(state.inputs, ['returnPct']),
  };
}

function addInputs(state: CalculationState, inputs: Inputs): CalculationState {
  return { ...state, inputs: { ...state.inputs, ...inputs }, facts: { ...state.facts, ...inputs } };
}
