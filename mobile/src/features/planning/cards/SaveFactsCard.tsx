import type { TypedFactsCard } from '@keelson/core/api/coach-cards/planningCards';
import {
  areFactsSaved,
  convertFactsToUpdate,
  describeFacts,
} from '@keelson/core/planning/typedFacts';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { radii, sizes } from '@/theme/tokens';

import { useSaveSituation, useSituation } from '../hooks/useSituation';

export function SaveFactsCard({ card: { facts } }: CardViewProps<TypedFactsCard>): ReactElement {
  const situationQuery = useSituation();
  const saveMutation = useSaveSituation();
  const isSaved = situationQuery.data !== undefined && areFactsSaved(situationQuery.data, facts);

  return (
    <Card
      title={isSaved ? 'In your situation' : 'Remember this for next time?'}
      trailing={isSaved && <Badge tone="gain" icon="check" label="Saved" />}
    >
      <FactList facts={describeFacts(facts)} />
      {!isSaved && (
        <QueryView
          isCompact
          query={situationQuery}
          skeleton={<Skeleton height={sizes.control} radius={radii.control} />}
        >
          {(situation) => (
            <Button
              variant="coachSecondary"
              label="Save to my situation"
              isLoading={saveMutation.isPending}
              onPress={() => saveMutation.mutate(convertFactsToUpdate(situation, facts))}
            />
          )}
        </QueryView>
      )}
    </Card>
  );
}
