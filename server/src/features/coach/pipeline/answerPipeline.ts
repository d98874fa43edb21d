import { builtInModel } from '../../../providers/coach-model/builtInModel';
import {
  FallbackRequiredError,
  streamVerifiedAnswer,
} from '../language-model/streamVerifiedAnswer';
import { findThreadLessonSlug } from '../tools/lessons/teaching/threadLesson';
import type { ToolResult } from '../tools/tool';
import { createQuestionRouter } from '../understanding/questionRouter';
import { applyAnsweredRoute } from './answeredRoute';
import type { AnswerDraft, AnswerPipeline } from './attempt';
import { hasFixedAnswer, type PipelineDependencies, prepareAnswer } from './prepareAnswer';
import { createMissingCitation } from './profileCitation';
import { shortenRepeatedAnswer } from './repeatedAnswers';
import { createRoutingHistory } from './routingHistory';

/** Routes a message, runs its tools, and has a model word the results. */
export function createAnswerPipeline(dependencies: PipelineDependencies): AnswerPipeline {
  const { routeMessage, parseText } = createQuestionRouter(dependencies);

  return async function* generateAnswer(attempt, draft, signal) {
    const { languageModel, history } = attempt;
    const earlierQuestions = await createRoutingHistory(history, attempt.question, parseText);
    const lessonSlug = findThreadLessonSlug(history.turns);
    draft.questions = await routeMessage(attempt.question, earlierQuestions, lessonSlug);
    const prepared = await prepareAnswer(dependencies, attempt, draft.questions);
    draft.questions = draft.questions.map((question) => applyAnsweredRoute(question, prepared));
    const results = prepared.answeredQuestions.map((answeredQuestion) =>
      shortenRepeatedAnswer(answeredQuestion, history),
    );
    draft.toolResults.push(...results);

    const isFixed = draft.questions.some((question) => hasFixedAnswer(question, history.turns));
    if (!languageModel || isFixed) {
      yield* writeBuiltInAnswer(results, draft);
    } else {
      try {
        draft.author = 'language_model';
        yield* streamVerifiedAnswer({ languageModel, parseText, attempt, prepared, draft, signal });
      } catch (error) {
        if (signal.aborted || !(error instanceof FallbackRequiredError)) throw error;
        dependencies.logger.warn({ err: error }, 'the built-in model took over an answer');
        yield* writeBuiltInAnswer(results, draft);
      }
    }

    const citation = createMissingCitation(draft, prepared.context);
    if (citation) yield getParagraphBreak(draft.text) + citation;
  };
}

async function* writeBuiltInAnswer(
  toolOutputs: ToolResult[],
  draft: AnswerDraft,
): AsyncGenerator<string> {
  draft.author = draft.text ? 'both' : 'built_in';
  if (draft.text) yield getParagraphBreak(draft.text);
  yield* builtInModel.streamAnswer({ toolOutputs });
}

function getParagraphBreak(text: string): string {
  return text.endsWith('\n') ? '\n' : '\n\n';
}
