export const INTENTS = [
  'lesson',
  'calculation',
  'market_overview',
  'quote',
  'news',
  'valuation',
  'comparison',
  'fund_activity',
  'portfolio_analysis',
  'suggestion',
  'goal_projection',
  'privacy_refusal',
  'out_of_scope',
  'greeting',
] as const;
export type Intent = (typeof INTENTS)[number];
