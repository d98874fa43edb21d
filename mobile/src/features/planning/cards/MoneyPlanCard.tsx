import type { PlanCard } from '@keelson/core/api/coach-cards/planningCards';
import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Disclosure } from '@/components/Disclosure';
import { Footnote } from '@/components/Footnote';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { spacing } from '@/theme/tokens';

import { AllocationBars } from '../components/AllocationBars';
import { PointList } from '../components/PointList';
import { openPlan, openSituationEditor } from '../planningRoutes';
import { PlanStepList } from './PlanStepList';
import { TargetFundList } from './TargetFundList';

export function MoneyPlanCard({ card }: CardViewProps<PlanCard>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={card.title}
      trailing={<Badge tone="coach" label={RISK_BAND_LABELS[card.risk_band]} />}
    >
      <PlanStepList steps={card.steps} />
      <TargetFundList title="When you are ready to invest" funds={card.later_funds} />
      <AllocationBars
        rows={[
          { label: 'Now', allocation: card.current_allocation },
          { label: 'After', allocation: card.resulting_allocation },
          { label: 'Target', allocation: card.target_allocation },
        ]}
      />
      {card.account_note !== null && <Footnote icon="bank">{card.account_note}</Footnote>}
      <View style={styles.basis}>
        <Disclosure variant="caption" icon="info" title="What this is based on">
          <PointList points={card.basis} icon="check" />
          <Button
            variant="secondary"
            size="small"
            label="Edit your situation"
            onPress={() => openSituationEditor()}
          />
        </Disclosure>
      </View>
      <CardLink label="Open My plan" onPress={openPlan} />
    </Card>
  );
}

const styles = StyleSheet.create({ basis: { marginVertical: -spacing.md } });
