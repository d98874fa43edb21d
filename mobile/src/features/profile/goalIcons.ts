import type { Goal } from '@keelson/core/api/profile';

import type { IconName } from '@/components/Icon';

export const GOAL_ICONS: Record<Goal, IconName> = {
  retirement: 'retirement',
  house: 'home',
  income: 'cash',
  growth: 'trendUp',
  education: 'education',
  other: 'more',
};
