import type { PlanStep } from '@keelson/core/api/coach-cards/planningCards';
import { Fragment, type ReactElement } from 'react';

import { Divider } from '@/components/Divider';
import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';

import { PlanStepRow } from './PlanStepRow';

type PlanStepListProps = { steps: readonly PlanStep[] };

/** Numbered steps. Sales come first, and get their own heading when other steps follow them. */
export function PlanStepList({ steps }: PlanStepListProps): ReactElement | null {
  if (steps.length === 0) return null;
  const groups = [
    { title: 'First, sell', groupSteps: steps.filter(({ action }) => action === 'sell') },
    { title: 'Then, with the money', groupSteps: steps.filter(({ action }) => action !== 'sell') },
  ].filter(({ groupSteps }) => groupSteps.length > 0);

  return (
    <Column>
      {groups.map(({ title, groupSteps }) => (
        <Fragment key={title}>
          {groups.length > 1 && <Text variant="label">{title}</Text>}
          {groupSteps.map((step, index) => (
            <PlanStepRow key={index} step={step} number={steps.indexOf(step) + 1} />
          ))}
          <Divider />
        </Fragment>
      ))}
    </Column>
  );
}
