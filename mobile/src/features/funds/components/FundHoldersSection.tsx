import type { FundHolders } from '@keelson/core/api/funds';
import { FILING_LAG_NOTE } from '@keelson/core/funds/labels';
import { listHoldersByRanking } from '@keelson/core/funds/rankings';
import type { ReactElement } from 'react';

import { ExpandableList } from '@/components/ExpandableList';
import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { LabeledValue } from '@/components/LabeledValue';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';
import { TileGrid } from '@/components/TileGrid';

import { useFundHolders } from '../hooks/fundQueries';
import { HolderRow } from './HolderRow';

type FundHoldersSectionProps = { symbol: string };

const COLLAPSED_ROW_COUNT = 4;

/** Draws nothing for a symbol that no tracked fund holds or sold. */
export function FundHoldersSection({ symbol }: FundHoldersSectionProps): ReactElement {
  const holdersQuery = useFundHolders(symbol);
  return (
    <QueryView query={holdersQuery} skeleton={<SkeletonRows rowCount={3} />} isCompact>
      {(fundHolders) => fundHolders.holders.length > 0 && <HolderList {...fundHolders} />}
    </QueryView>
  );
}

function HolderList({ holders, fund_count, is_sample }: FundHolders): ReactElement {
  return (
    <Column>
      <SectionHeading title="Superinvestors" />
      <TileGrid>
        <LabeledValue
          label="Holders"
          value={`${listHoldersByRanking(holders, 'most_held').length} of ${fund_count}`}
        />
        <LabeledValue
          label="Buyers"
          value={String(listHoldersByRanking(holders, 'most_bought').length)}
        />
        <LabeledValue
          label="Sellers"
          value={String(listHoldersByRanking(holders, 'most_sold').length)}
        />
      </TileGrid>
      <ExpandableList collapsedRowCount={COLLAPSED_ROW_COUNT} pluralNoun="funds">
        {holders.map((holder, index) => (
          <HolderRow
            key={holder.fund.id + holder.position.cusip}
            holder={holder}
            hasDivider={index > 0}
          />
        ))}
      </ExpandableList>
      <Footnote icon="clock">
        {is_sample && 'Sample data. '}
        {FILING_LAG_NOTE}
      </Footnote>
    </Column>
  );
}
