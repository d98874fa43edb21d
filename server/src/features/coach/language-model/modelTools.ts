import { userTextSchema } from '@keelson/core/api/common';
import type { Intent } from '@keelson/core/coach/intents';
import * as z from 'zod';

import type { ModelTool, ToolOutput } from '../../../providers/coach-model/coachModel';
import { type Topic, TOPICS } from '../understanding/topics';

const MAX_QUESTION_LENGTH = 300;

export type ToolRequest = { intent: Intent; topic: Topic; question: string };

const TOOL_DEFINITIONS = [
  defineTool('lesson', 'find_lesson', "The app's lesson on a finance concept."),
  defineTool('calculation', 'run_calculator', 'Arithmetic on stated amounts, rates and periods.'),
  defineTool('market_overview', 'get_market_overview', 'Indexes, sectors, movers and rates.'),
  defineTool('quote', 'get_quote', 'Price, past return, dividend or profile of a stock or ETF.'),
  defineTool('news', 'get_news', 'Dated headlines on a security or the market.'),
  defineTool('valuation', 'get_valuation', 'Intrinsic value and financials of one company.'),
  defineTool('comparison', 'compare_securities', 'Two or more stocks or ETFs side by side.'),
  defineTool('fund_activity', 'get_fund_activity', 'Public filings of well-known fund managers.'),
  defineTool('portfolio_analysis', 'analyze_portfolio', "Facts about the user's own holdings."),
  defineTool('suggestion', 'get_suggestion', 'The planner: what to save, repay, buy or sell.'),
  defineTool('goal_projection', 'project_goal', 'Whether and when the user reaches a goal.'),
];

/** Offers the coach's tools to a language model. No argument can name a user. */
export function createModelTools(
  runRequest: (request: ToolRequest) => Promise<ToolOutput>,
): ModelTool[] {
  return TOOL_DEFINITIONS.map(({ intent, argumentSchema, ...definition }) => ({
    ...definition,
    async run(toolArguments) {
      const parsed = argumentSchema.safeParse(toolArguments);
      if (!parsed.success) return { text: `Error: ${z.prettifyError(parsed.error)}`, figures: [] };
      const { question, topic = TOPICS[intent][0] } = parsed.data;
      return runRequest({ intent, topic, question });
    },
  }));
}

type ToolDefinition = Omit<ModelTool, 'run'> & {
  intent: Intent;
  argumentSchema: z.ZodType<{ question: string; topic?: Topic }>;
};

function defineTool(intent: Intent, name: string, description: string): ToolDefinition {
  const argumentSchema = z.object({
    question: userTextSchema
      .min(1)
      .max(MAX_QUESTION_LENGTH)
      .describe('Self-contained, with tickers and amounts'),
    topic: z.enum(TOPICS[intent]).optional(),
  });
  const { $schema, ...parameters } = z.toJSONSchema(argumentSchema);
  return { intent, name, description, parameters, argumentSchema };
}
