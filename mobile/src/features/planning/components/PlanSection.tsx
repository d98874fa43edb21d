import type { FinancialPlan } from '@keelson/core/api/planning';
import { formatInstant } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Disclosure } from '@/components/Disclosure';
import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StepNumber } from '@/components/StepNumber';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { radii } from '@/theme/tokens';

import { usePlan } from '../hooks/usePlan';
import { openRecommendation, openSituationEditor } from '../planningRoutes';
import { FundingPriorityList } from './FundingPriorityList';
import { PlanGoals } from './PlanGoals';
import { PointList } from './PointList';
import { TargetAllocationCard } from './TargetAllocationCard';

type PlanProps = { plan: FinancialPlan };

export function PlanSection(): ReactElement {
  const planQuery = usePlan();
  const isOnline = useIsOnline();
  return (
    <QueryView query={planQuery} skeleton={<PlanSkeleton />}>
      {(plan) => (
        <Column>
          {(!isOnline || planQuery.isError) && (
            <Notice
              icon={isOnline ? 'clock' : 'offline'}
              message={`Your plan as of ${formatInstant(new Date(planQuery.dataUpdatedAt), 'monthDayTime')}`}
            />
          )}
          <PlanGoals plan={plan} />
          <View>
            <SectionHeading
              title="Foundations"
              action={{ label: 'Edit', onPress: () => openSituationEditor() }}
            />
            <FundingPriorityList priorities={plan.funding_priorities} />
          </View>
          <TargetAllocationCard plan={plan} />
          <NextSteps plan={plan} />
          <Button
            variant="secondary"
            icon="edit"
            label="Edit goals and situation"
            onPress={() => openSituationEditor()}
          />
          <Assumptions plan={plan} />
        </Column>
      )}
    </QueryView>
  );
}

function NextSteps({ plan }: PlanProps): ReactElement {
  return (
    <View>
      <SectionHeading title="Next steps" />
      {plan.recommendations.map((recommendation, index) => (
        <ListRow
          key={recommendation.kind}
          title={recommendation.title}
          subtitle={recommendation.body}
          subtitleVariant="bodySmall"
          maxLineCount={6}
          leading={<StepNumber number={index + 1} />}
          hasChevron
          hasDivider={index > 0}
          onPress={() => openRecommendation(recommendation)}
        />
      ))}
    </View>
  );
}

function Assumptions({ plan }: PlanProps): ReactElement {
  return (
    <View>
      <Disclosure title="What this plan assumes" icon="info">
        <Text variant="bodySmall" color="textBody">
          We try your plan in 1,000 <Term name="Monte Carlo simulation">simulated markets</Term>.
          One in ten ends below the poor run, and one in ten above the strong run.
        </Text>
        <PointList points={plan.assumptions} icon="check" />
      </Disclosure>
      <Disclaimer />
    </View>
  );
}

function PlanSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width={160} height={20} />
        <Skeleton width={110} height={44} radius={radii.tile} />
        <Skeleton height={136} radius={radii.tile} />
        <Skeleton height={20} />
        <TileGrid>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} height={56} radius={radii.tile} />
          ))}
        </TileGrid>
      </Card>
      <Skeleton width={130} height={20} />
      <SkeletonRows rowCount={3} />
    </>
  );
}
