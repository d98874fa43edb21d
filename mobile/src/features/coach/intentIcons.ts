import type { Intent } from '@keelson/core/coach/intents';

import type { IconName } from '@/components/Icon';

const INTENT_ICONS: Record<Intent, IconName> = {
  lesson: 'book',
  calculation: 'calculator',
  market_overview: 'trendUp',
  quote: 'lineChart',
  news: 'news',
  valuation: 'balance',
  comparison: 'swap',
  fund_activity: 'bank',
  portfolio_analysis: 'pieChart',
  suggestion: 'lightbulb',
  goal_projection: 'target',
  privacy_refusal: 'lock',
  out_of_scope: 'chat',
  greeting: 'chat',
};

export function getIntentIcon(intent: Intent | null): IconName {
  return intent ? INTENT_ICONS[intent] : 'chat';
}
