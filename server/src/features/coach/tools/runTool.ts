import type { Intent } from '@keelson/core/coach/intents';

import type { RoutedQuestion } from '../understanding/question';
import { removeForeignAddresses } from '../verification/markdownGuard';
import { answerPortfolioAnalysis } from './analysis/answerPortfolioAnalysis';
import { answerClarification } from './conversation/answerClarification';
import {
  answerContinuingCrisis,
  answerDistress,
  isContinuingCrisis,
} from './conversation/answerDistress';
import { answerGreeting } from './conversation/answerGreeting';
import { answerOutOfScope } from './conversation/answerOutOfScope';
import { answerPrivacyRefusal } from './conversation/answerPrivacyRefusal';
import { answerFundActivity } from './filings/answerFundActivity';
import { answerValuation } from './filings/answerValuation';
import { answerCalculation } from './lessons/answerCalculation';
import { answerLesson } from './lessons/answerLesson';
import { answerComparison } from './market/answerComparison';
import { answerMarketOverview } from './market/answerMarketOverview';
import { answerNews } from './market/answerNews';
import { answerQuote } from './market/answerQuote';
import { answerGoalProjection } from './planning/projection/answerGoalProjection';
import { answerSuggestion } from './planning/answerSuggestion';
import type { CoachTool, ToolContext, ToolResult } from './tool';

const TOOLS: { [SelectedIntent in Intent]: CoachTool<SelectedIntent> } = {
  lesson: answerLesson,
  calculation: answerCalculation,
  market_overview: answerMarketOverview,
  quote: answerQuote,
  news: answerNews,
  valuation: answerValuation,
  comparison: answerComparison,
  fund_activity: answerFundActivity,
  portfolio_analysis: answerPortfolioAnalysis,
  suggestion: answerSuggestion,
  goal_projection: answerGoalProjection,
  privacy_refusal: answerPrivacyRefusal,
  out_of_scope: answerOutOfScope,
  greeting: answerGreeting,
};

export async function runTool<SelectedIntent extends Intent>(
  question: RoutedQuestion<SelectedIntent>,
  context: ToolContext,
): Promise<ToolResult> {
  if (question.distress !== 'self_harm' && isContinuingCrisis(question, context.history)) {
    return answerContinuingCrisis();
  }
  if (question.distress) return answerDistress(question.distress, context.history);
  if (question.clarificationChoices.length > 0) {
    return answerClarification(question.clarificationChoices, context.history);
  }
  const result = await TOOLS[question.intent](question, context);
  return { ...result, text: removeForeignAddresses(result.text, result.sources) };
}
