import type { Runtime } from '../../../dependencies';
import { builtInModel } from '../../../providers/coach-model/builtInModel';
import type { Services } from '../../../services';
import { runTool } from '../tools/runTool';
import { createQuestionRouter } from '../understanding/questionRouter';
import type { AnswerPipeline } from './attempt';

export type PipelineDependencies = Runtime &
  Pick<Services, 'analysis' | 'funds' | 'lessons' | 'market' | 'planning' | 'valuation'>;

export function createAnswerPipeline(dependencies: PipelineDependencies): AnswerPipeline {
  const { clock, planning, analysis, funds, lessons, market, valuation } = dependencies;
  const router = createQuestionRouter(dependencies);

  return async function* generateAnswer(attempt, draft) {
    const { turns } = attempt.history;
    draft.questions = await router.routeMessage(
      attempt.question,
      turns.map((turn) => turn.question),
    );
    const investor = attempt.usePortfolio ? await planning.loadInvestor(attempt.userId) : null;
    const context = {
      now: clock.now(),
      investor,
      history: turns,
      analysis,
      funds,
      lessons,
      market,
      valuation,
    };
    draft.toolResults = await Promise.all(
      draft.questions.map((question) => runTool(question, context)),
    );
    draft.author = 'built_in';
    yield* builtInModel.streamAnswer({ toolOutputs: draft.toolResults });
  };
}
