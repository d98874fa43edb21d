import type { SymbolActivity } from '@keelson/core/api/funds';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { type Ranking, RANKINGS } from '@keelson/core/funds/rankings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RankingRow } from './RankingRow';

type ActivityRankingProps = { ranking: Ranking; entries: SymbolActivity[] };

const RANKING_COLORS = { most_held: 'primary', most_bought: 'gain', most_sold: 'loss' } as const;

export function ActivityRanking({ ranking, entries }: ActivityRankingProps): ReactElement {
  const { countField } = RANKINGS[ranking];
  const highestCount = Math.max(...entries.map((entry) => entry[countField]));
  return (
    <View>
      {entries.map((entry) => (
        <RankingRow
          key={entry.symbol}
          security={entry}
          value={formatCountWithNoun(entry[countField], 'fund')}
          fraction={entry[countField] / highestCount}
          color={RANKING_COLORS[ranking]}
        />
      ))}
    </View>
  );
}
