import type { ReactElement } from 'react';

import { SegmentedPills } from '../SegmentedPills';

type RangePillsProps<Range extends string> = {
  ranges: readonly Range[];
  value: Range;
  onChange: (range: Range) => void;
};

/** The time ranges under a chart, such as 1W and 1Y. */
export function RangePills<Range extends string>({
  ranges,
  ...pillProps
}: RangePillsProps<Range>): ReactElement {
  const options = ranges.map((range) => ({ value: range, label: range }));

  return <SegmentedPills {...pillProps} label="Chart range" variant="bare" options={options} />;
}
