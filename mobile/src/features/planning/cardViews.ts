import type { PlanningCard } from '@keelson/core/api/coach-cards/planningCards';

import type { CardViews } from '@/features/coach/cards/cardViews';

import { AccountsCard } from './cards/AccountsCard';
import { AllocationChoicesCard } from './cards/AllocationChoicesCard';
import { IdeasCard } from './cards/IdeasCard';
import { MissingFactCard } from './cards/MissingFactCard';
import { MoneyPlanCard } from './cards/MoneyPlanCard';
import { ProjectionCard } from './cards/ProjectionCard';
import { SaveFactsCard } from './cards/SaveFactsCard';
import { VerdictCard } from './cards/VerdictCard';

export const planningCardViews: CardViews<PlanningCard> = {
  plan: MoneyPlanCard,
  allocation_options: AllocationChoicesCard,
  suitability: VerdictCard,
  stock_ideas: IdeasCard,
  goal_projection: ProjectionCard,
  account_order: AccountsCard,
  situation_prompt: MissingFactCard,
  typed_facts: SaveFactsCard,
};
