import type { FundHolder } from '@keelson/core/api/funds';
import { formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { formatProportion, formatQuarter } from '@keelson/core/funds/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useIsNarrow } from '@/components/useIsNarrow';

import { ChangeBadge } from './ChangeBadge';

type HolderRowProps = { holder: FundHolder; hasDivider: boolean };

export function HolderRow({
  holder: { fund, period, position },
  hasDivider,
}: HolderRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isSold = position.change === 'sold';
  const quarter = formatQuarter(period);
  return (
    <ListRow
      title={fund.name}
      subtitle={isSold ? quarter : `${formatProportion(position.weight_pct)} of fund · ${quarter}`}
      leading={!isNarrow && <Avatar name={fund.name} />}
      value={formatAbbreviatedUsd(isSold ? null : position.value_usd)}
      valueDetail={<ChangeBadge position={position} />}
      maxLineCount={2}
      hasDivider={hasDivider}
      onPress={() => router.push(`/funds/${fund.id}`)}
    />
  );
}
