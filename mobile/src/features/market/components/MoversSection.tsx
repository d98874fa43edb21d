import type { MarketOverview } from '@keelson/core/api/marketOverview';
import { useState, type ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedPills } from '@/components/SegmentedPills';

import { QuoteList } from './QuoteList';

type MoversSectionProps = { movers: Pick<MarketOverview, 'gainers' | 'losers'> };

const DIRECTION_OPTIONS = [
  { value: 'gainers', label: 'Up' },
  { value: 'losers', label: 'Down' },
] as const;

export function MoversSection({ movers }: MoversSectionProps): ReactElement {
  const [direction, setDirection] = useState<'gainers' | 'losers'>('gainers');
  return (
    <Column gap="sm">
      <SectionHeading
        title="Top movers"
        trailing={
          <SegmentedPills
            label="Direction"
            variant="inline"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={setDirection}
          />
        }
      />
      <QuoteList items={movers[direction]} />
      <Footnote>
        {movers[direction].length > 0
          ? 'Widely traded stocks priced at $5 or more.'
          : 'No movers to show yet. Pull down to refresh.'}
      </Footnote>
    </Column>
  );
}
