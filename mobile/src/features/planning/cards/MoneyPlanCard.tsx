import type { PlanCard } from '@keelson/core/api/coach-cards/planningCards';
import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardDetails } from '@/components/CardDetails';
import { CardLink } from '@/components/CardLink';
import { Footnote } from '@/components/Footnote';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { AllocationBars } from '../components/AllocationBars';
import { PointList } from '../components/PointList';
import { openPlan, openSituationEditor } from '../planningRoutes';
import { PlanStepList } from './PlanStepList';
import { TargetFundList } from './TargetFundList';

/** A second plan in one answer leaves out what the first already shows. */
export function MoneyPlanCard({ card, previousCard }: CardViewProps<PlanCard>): ReactElement {
  const previousPlan = previousCard?.type === 'plan' ? previousCard : null;
  const accountNote = card.account_note === previousPlan?.account_note ? null : card.account_note;

  return (
    <Card
      hasCoachEdge
      title={card.title}
      trailing={<Badge tone="coach" label={RISK_BAND_LABELS[card.risk_band]} />}
    >
      <PlanStepList steps={card.steps} />
      <TargetFundList title="When you are ready to invest" funds={card.later_funds} />
      {!previousPlan && (
        <AllocationBars
          rows={[
            { label: 'Now', allocation: card.current_allocation },
            { label: 'After', allocation: card.resulting_allocation },
            { label: 'Target', allocation: card.target_allocation },
          ]}
        />
      )}
      {accountNote !== null && <Footnote icon="bank">{accountNote}</Footnote>}
      <CardDetails icon="info" title="What this is based on">
        <PointList points={card.basis} icon="check" />
        <Button
          variant="secondary"
          size="small"
          label="Edit your situation"
          onPress={() => openSituationEditor()}
        />
      </CardDetails>
      {!previousPlan && <CardLink label="Open My plan" onPress={openPlan} />}
    </Card>
  );
}
