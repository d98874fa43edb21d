import type { GoalProjectionCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatProbability } from '@keelson/core/planning/successProbability';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { GoalStatusBadge } from '../components/GoalStatusBadge';
import { ProjectionView } from '../components/ProjectionView';
import { openPlan } from '../planningRoutes';

export function ProjectionCard({ card }: CardViewProps<GoalProjectionCard>): ReactElement {
  const { projection, baseline_probability_pct } = card;
  return (
    <Card
      hasCoachEdge
      title={card.title}
      trailing={
        <GoalStatusBadge successProbabilityPct={projection.scenario.success_probability_pct} />
      }
    >
      <ProjectionView
        projection={projection}
        probabilityCaption={
          baseline_probability_pct === null
            ? undefined
            : `chance, against ${formatProbability(baseline_probability_pct)} today`
        }
      />
      <CardLink label="Try other amounts in My plan" onPress={openPlan} />
    </Card>
  );
}
