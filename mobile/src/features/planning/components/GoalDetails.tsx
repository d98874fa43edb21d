import type { GoalPlan } from '@keelson/core/api/planning';
import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactUsd, formatUsd } from '@keelson/core/formatting/numbers';
import { TARGET_PROBABILITY_PCT } from '@keelson/core/planning/successProbability';
import type { ReactElement } from 'react';

import { CardDetails } from '@/components/CardDetails';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';

type GoalDetailsProps = { goal: GoalPlan; delayMonthCount: number };

/** The small print of a goal. Its title is the contribution to aim for, if the saved one is lower. */
export function GoalDetails({ goal, delayMonthCount }: GoalDetailsProps): ReactElement {
  const { assigned_assets, required_contribution, scenario } = goal;
  const title =
    required_contribution !== null &&
    Number(required_contribution) > Number(scenario.monthly_contribution)
      ? `${formatExactUsd(required_contribution)} a month gives an ${TARGET_PROBABILITY_PCT}% chance`
      : 'About these figures';

  return (
    <CardDetails icon="info" title={title}>
      <Text variant="bodySmall">
        You have {formatUsd(assigned_assets, 0)} set aside so far. All figures are in{' '}
        <Term name="Today's dollars">today’s dollars</Term>.
        {delayMonthCount > 0 &&
          ` New money goes to your foundations for the first ${formatMonthCount(delayMonthCount)}.`}
      </Text>
    </CardDetails>
  );
}
