import type { FundReport, PositionFilter } from '@keelson/core/api/funds';
import { formatDecimal } from '@keelson/core/formatting/numbers';
import { POSITION_CHANGE_NAMES } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';

type PositionFiltersProps = {
  changeCounts: FundReport['change_counts'];
  commonCount: number;
  value: PositionFilter | undefined;
  onChange: (filter: PositionFilter | undefined) => void;
};

const CHANGE_FILTERS = ['new', 'added', 'reduced', 'sold'] as const;

/** Offers only the filters that match a position. */
export function PositionFilters({
  changeCounts,
  commonCount,
  value,
  onChange,
}: PositionFiltersProps): ReactElement | null {
  const options = [
    ...CHANGE_FILTERS.map((filter) => ({
      filter,
      name: POSITION_CHANGE_NAMES[filter],
      count: changeCounts?.[filter] ?? 0,
    })),
    { filter: 'in_common' as const, name: 'In common', count: commonCount },
  ].filter(({ filter, count }) => count > 0 || filter === value);
  if (options.length === 0) return null;

  return (
    <ChipScroller>
      <Chip label="All" isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {options.map(({ filter, name, count }) => (
        <Chip
          key={filter}
          label={`${name} ${formatDecimal(count)}`}
          isSelected={value === filter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipScroller>
  );
}
