import type { FinancialPlan } from '@keelson/core/api/planning';
import type { Goal } from '@keelson/core/api/profile';
import { sumDecimals } from '@keelson/core/math/decimal';
import { GOAL_TITLES } from '@keelson/core/planning/labels';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { useState, type ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { GOAL_ICONS } from '@/features/profile/goalIcons';

import { openSituationEditor } from '../planningRoutes';
import { GoalCard } from './GoalCard';

type PlanGoalsProps = { plan: FinancialPlan };

/** Shows one goal at a time, so that the foundations stay near the top of the screen. */
export function PlanGoals({ plan: { goals, undated_goals } }: PlanGoalsProps): ReactElement {
  const [selectedGoal, setSelectedGoal] = useState<Goal>();
  const goalPlan = goals.find(({ goal }) => goal === selectedGoal) ?? goals[0];
  const totalContribution = sumDecimals(goals.map(({ scenario }) => scenario.monthly_contribution));

  return (
    <>
      {undated_goals.map((goal) => (
        <Notice
          key={goal}
          tone="primary"
          icon="calendar"
          message={`Saving for ${GOAL_PHRASES[goal]} starts once it has a year.`}
          action={{ label: 'Add year', onPress: () => openSituationEditor('goals') }}
        />
      ))}
      {goals.length > 1 && (
        <ChipScroller>
          {goals.map(({ goal }) => (
            <Chip
              key={goal}
              icon={GOAL_ICONS[goal]}
              label={GOAL_TITLES[goal]}
              isSelected={goal === goalPlan?.goal}
              onPress={() => setSelectedGoal(goal)}
            />
          ))}
        </ChipScroller>
      )}
      {goalPlan && (
        <GoalCard
          // Another goal, or a newly saved contribution, resets the slider.
          key={`${goalPlan.goal} ${totalContribution}`}
          goal={goalPlan}
          totalContribution={totalContribution}
        />
      )}
    </>
  );
}
