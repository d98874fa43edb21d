import type { GoalPlan } from '@keelson/core/api/planning';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import type { Decimal } from '@keelson/core/math/decimal';
import { GOAL_TITLES } from '@keelson/core/planning/labels';
import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { SliderField } from '@/components/fields/SliderField';
import { showToast } from '@/components/toast';

import { useSaveSituation } from '../hooks/useSituation';
import { openSituationEditor } from '../planningRoutes';
import { GoalDetails } from './GoalDetails';
import { GoalStatusBadge } from './GoalStatusBadge';
import { ProjectionView } from './ProjectionView';

type GoalCardProps = {
  goal: GoalPlan;
  /** The monthly contribution over all goals. */
  totalContribution: Decimal;
};

const EXAMPLE_STOP_INDEX = 4;

export function GoalCard({ goal, totalContribution }: GoalCardProps): ReactElement {
  const saveMutation = useSaveSituation();
  const { scenarios } = goal;
  // With nothing saved or added, the chart would be a flat line, so it opens on an example.
  const isUnfunded =
    Number(goal.assigned_assets) === 0 && Number(goal.scenario.monthly_contribution) === 0;
  const [selectedContribution, setSelectedContribution] = useState(
    isUnfunded ? scenarios[EXAMPLE_STOP_INDEX]?.monthly_contribution : undefined,
  );
  const findStopIndex = (contribution?: string): number =>
    scenarios.findIndex((stop) => stop.monthly_contribution === contribution);
  const scenario = scenarios[findStopIndex(selectedContribution)] ?? goal.scenario;
  const contribution = scenario.monthly_contribution;
  const savedContribution = goal.scenario.monthly_contribution;

  function saveContribution(): void {
    const total = totalContribution.minus(savedContribution).plus(contribution);
    saveMutation.mutate(
      { monthly_contribution: total.toFixed() },
      { onSuccess: () => showToast(`Your plan now uses ${formatExactUsd(total)} a month`) },
    );
  }

  return (
    <Card
      hasCoachEdge
      title={`${GOAL_TITLES[goal.goal]} in ${goal.target_year}`}
      trailing={
        isUnfunded ? (
          <Badge label="Example" />
        ) : (
          <GoalStatusBadge successProbabilityPct={scenario.success_probability_pct} />
        )
      }
    >
      <ProjectionView projection={{ ...goal, scenario }}>
        <SliderField
          label={isUnfunded ? 'If you added each month' : 'Monthly contribution'}
          value={findStopIndex(contribution)}
          valueText={formatExactUsd(contribution)}
          min={0}
          max={scenarios.length - 1}
          onChange={(index) => setSelectedContribution(scenarios[index]?.monthly_contribution)}
        />
      </ProjectionView>
      {contribution !== savedContribution && (
        <Button
          variant="secondary"
          label={`Plan on ${formatExactUsd(contribution)} a month`}
          isLoading={saveMutation.isPending}
          onPress={saveContribution}
        />
      )}
      <GoalDetails goal={goal} delayMonthCount={scenario.delay_months} />
      {goal.target_amount === null && (
        <CardLink
          label="Set a target to see your chance"
          onPress={() => openSituationEditor('goals')}
        />
      )}
    </Card>
  );
}
