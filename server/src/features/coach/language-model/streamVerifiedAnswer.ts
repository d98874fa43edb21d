import { getUtcDate } from '@keelson/core/math/calendarDate';

import type { CoachModel, ToolOutput } from '../../../providers/coach-model/coachModel';
import { readContentFile } from '../../../text/contentFiles';
import type { AnswerDraft, Attempt } from '../pipeline/attempt';
import type { PreparedAnswer } from '../pipeline/prepareAnswer';
import { runTool } from '../tools/runTool';
import type { QuestionRouter } from '../understanding/questionRouter';
import {
  createClaimReader,
  GENERAL_SUBJECT,
  getQuestionSubject,
  mergeSubjects,
  NO_SUBJECT,
} from '../verification/claims';
import { isMarkdownAllowed } from '../verification/markdownGuard';
import { streamSentences } from '../verification/splitSentences';
import { findStatedFigures } from '../verification/statedFigures';
import {
  collectComputedFigures,
  convertFigureToClaim,
  type Evidence,
  verifyNumericClaims,
} from '../verification/verifyNumericClaims';
import { summarizeInvestor } from './investorSummary';
import { limitHistory } from './limitHistory';
import { createModelTools, type ToolRequest } from './modelTools';

const SYSTEM_PROMPT = readContentFile('coach/systemPrompt.md');

const UNVERIFIED_ARGUMENT_OUTPUT: ToolOutput = {
  text: 'Error: the question holds a figure that neither the user nor a tool gave.',
  figures: [],
};

/** The built-in model should complete the answer. The message never quotes the model's text. */
export class FallbackRequiredError extends Error {}

type VerifiedAnswerRequest = {
  languageModel: CoachModel;
  parseText: QuestionRouter['parseText'];
  attempt: Attempt;
  prepared: PreparedAnswer;
  /** Receives the results of the tools that the model calls. */
  draft: Pick<AnswerDraft, 'toolResults'>;
  signal: AbortSignal;
};

/** Yields a language model's answer sentence by sentence, each one only once it is verified. */
export async function* streamVerifiedAnswer(
  request: VerifiedAnswerRequest,
): AsyncGenerator<string> {
  const { languageModel, parseText, attempt, draft, signal } = request;
  const { answeredQuestions, context } = request.prepared;
  const history = limitHistory(attempt.history.exchanges);
  const investorSummary = context.investor && summarizeInvestor(context.investor);
  const evidence: Evidence = {
    computed: investorSummary?.figures.map(convertFigureToClaim) ?? [],
    typedByUser: [...history, attempt].flatMap(({ question }) => findStatedFigures(question)),
  };
  for (const { question, result } of answeredQuestions) {
    const figures = await collectComputedFigures(result, getQuestionSubject(question), parseText);
    evidence.computed.push(...figures);
  }

  const fragments = languageModel.streamAnswer({
    systemPrompt: SYSTEM_PROMPT.replace('{{date}}', getUtcDate(context.now)),
    history,
    question: attempt.question,
    investorSummary,
    toolOutputs: answeredQuestions.map(({ result: { text, figures } }) => ({ text, figures })),
    tools: createModelTools((toolRequest) => runRequestedTool(toolRequest, evidence, request)),
    signal,
  });

  const subject = answeredQuestions
    .map(({ question }) => getQuestionSubject(question))
    .reduce(mergeSubjects, NO_SUBJECT);
  const readClaims = createClaimReader(subject, parseText);
  for await (const sentence of streamSentences(requireFirstWord(fragments))) {
    const sources = draft.toolResults.flatMap((result) => result.sources);
    if (!isMarkdownAllowed(sentence, sources)) {
      throw new FallbackRequiredError('a sentence holds an image, HTML or a foreign link');
    }
    if (!verifyNumericClaims(await readClaims(sentence), evidence)) {
      throw new FallbackRequiredError('a sentence holds a figure that no tool computed');
    }
    yield sentence;
  }
}

/** Passes `fragments` on, and turns a failure before the first word into a fallback. */
async function* requireFirstWord(fragments: AsyncIterable<string>): AsyncGenerator<string> {
  let hasFirstWord = false;
  try {
    for await (const fragment of fragments) {
      hasFirstWord ||= fragment.trim() !== '';
      // PostgreSQL cannot store NUL.
      if (hasFirstWord) yield fragment.replaceAll('\0', '');
    }
  } catch (error) {
    if (hasFirstWord) throw error;
    throw new FallbackRequiredError('the model failed before its first word', { cause: error });
  }
  if (!hasFirstWord) throw new FallbackRequiredError('the model returned no text');
}

async function runRequestedTool(
  { intent, topic, question: text }: ToolRequest,
  evidence: Evidence,
  { parseText, prepared, draft }: VerifiedAnswerRequest,
): Promise<ToolOutput> {
  const parsed = await parseText(text);
  const question = {
    ...parsed,
    intent,
    topic,
    previous: null,
    distress: null,
    clarificationChoices: [],
  };
  // A tool repeats its inputs, which would turn an invented figure into evidence. Only a
  // calculation may take figures of the model's own, as an illustration.
  const isIllustration = intent === 'calculation';
  const subject = isIllustration ? GENERAL_SUBJECT : getQuestionSubject(question);
  const readClaims = createClaimReader(isIllustration ? NO_SUBJECT : subject, parseText);
  if (!verifyNumericClaims(await readClaims(text), evidence)) return UNVERIFIED_ARGUMENT_OUTPUT;

  const result = await runTool(question, prepared.context);
  evidence.computed.push(...(await collectComputedFigures(result, subject, parseText)));
  draft.toolResults.push({ ...result, cards: result.cards.slice(0, 1) });
  return { text: result.text, figures: result.figures };
}
