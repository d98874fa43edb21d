import type { SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';

export function createSuggestionFollowUp(
  text: string,
  topic: Topic<'suggestion'>,
): SuggestedQuestion {
  return { text, intent: 'suggestion', topic };
}

function createProjectionFollowUp(
  text: string,
  topic: Topic<'goal_projection'>,
): SuggestedQuestion {
  return { text, intent: 'goal_projection', topic };
}

export const FOLLOW_UPS = {
  nextStep: createSuggestionFollowUp('What should I do next?', 'next_step'),
  starterPortfolio: createSuggestionFollowUp('Build me a starter portfolio', 'starter_portfolio'),
  rebalance: createSuggestionFollowUp('How do I rebalance?', 'rebalance'),
  targetAllocation: createSuggestionFollowUp('What mix should I have?', 'target_allocation'),
  accountType: createSuggestionFollowUp('Which account should I use?', 'account_type'),
  fundChoice: createSuggestionFollowUp('Which funds should I buy?', 'fund_choice'),
  laterSteps: createSuggestionFollowUp('What are my steps, in order?', 'later_steps'),
  saleTax: createSuggestionFollowUp('How much tax would I pay on that sale?', 'sale_tax'),
  rebalanceWithoutSales: createSuggestionFollowUp('Can I fix it without selling?', 'rebalance'),
  stockIdeas: createSuggestionFollowUp('Give me stock ideas', 'stock_ideas'),
  bondRationale: createSuggestionFollowUp('Why bonds?', 'rationale'),
  internationalRationale: createSuggestionFollowUp('Why international?', 'rationale'),
  cashRationale: createSuggestionFollowUp('Why not stocks?', 'rationale'),
  debtRationale: createSuggestionFollowUp('Why debt first?', 'rationale'),
  savingsRationale: createSuggestionFollowUp('Why savings first?', 'rationale'),
  onTrack: createProjectionFollowUp('Am I on track?', 'on_track'),
  contributionChange: createProjectionFollowUp('What if I save $200 more?', 'contribution_change'),

  timeToGoal: createProjectionFollowUp('When will I reach my goal?', 'time_to_goal'),
  diversification: {
    text: 'How diversified am I?',
    intent: 'portfolio_analysis',
    topic: 'diversification',
  },
  marketSummary: { text: "How's the market today?", intent: 'market_overview', topic: 'summary' },
  indexFundLesson: { text: 'What is an index fund?', intent: 'lesson' },
  emergencyFundLesson: { text: 'What is an emergency fund?', intent: 'lesson' },
  capitalGainsLesson: { text: 'What is capital gains tax?', intent: 'lesson' },
  dividendLesson: { text: 'What is dividend yield?', intent: 'lesson' },
  rothLesson: { text: 'What is a Roth IRA?', intent: 'lesson' },
} satisfies Record<string, SuggestedQuestion>;
