import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';

import { useHeadlines } from '../hooks/useMarketOverview';
import { HeadlineList } from './HeadlineList';

/** A null `symbol` shows headlines about the whole market. */
type HeadlinesSectionProps = { symbol: string | null };

const HEADLINE_COUNT = 5;

export function HeadlinesSection({ symbol }: HeadlinesSectionProps): ReactElement {
  const headlinesQuery = useHeadlines(symbol);
  return (
    <Column gap="sm">
      <SectionHeading title="Headlines" />
      <QueryView query={headlinesQuery} skeleton={<HeadlinesSkeleton />} isCompact>
        {(headlines) =>
          headlines.length > 0 ? (
            <HeadlineList headlines={headlines.slice(0, HEADLINE_COUNT)} />
          ) : (
            <Footnote icon="news">No recent headlines.</Footnote>
          )
        }
      </QueryView>
    </Column>
  );
}

function HeadlinesSkeleton(): ReactElement {
  return (
    <Column gap="xl">
      {(['92%', '78%', '85%'] as const).map((width) => (
        <Column key={width} gap="sm">
          <Skeleton width={width} height={14} />
          <Skeleton width="40%" height={10} />
        </Column>
      ))}
    </Column>
  );
}
