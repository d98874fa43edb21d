import { formatUsd } from '@keelson/core/formatting/numbers';
import {
  findImpliedGrowthRate,
  type ModelInputs,
  WHAT_IF_RANGES,
} from '@keelson/core/valuation/discountedCashFlow';
import { describeYearlyChange } from '@keelson/core/valuation/labels';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

type ImpliedGrowthNoticeProps = {
  inputs: ModelInputs;
  price: string;
  onApply: (growthRate: number) => void;
};

export function ImpliedGrowthNotice({
  inputs,
  price,
  onApply,
}: ImpliedGrowthNoticeProps): ReactElement {
  const rate = findImpliedGrowthRate(inputs, price);
  const noticeProps = {
    title: 'What the price assumes',
    tone: 'primary',
    icon: 'lightbulb',
  } as const;
  if (rate === null) {
    return (
      <Notice
        {...noticeProps}
        message={`No believable growth rate explains ${formatUsd(price)}, so this model fits the company poorly.`}
      />
    );
  }
  const { minPct, maxPct } = WHAT_IF_RANGES.growth_rate;
  const canApply = rate !== inputs.growth_rate && 100 * rate >= minPct && 100 * rate <= maxPct;
  return (
    <Notice
      {...noticeProps}
      message={`${formatUsd(price)} is fair if free cash flow ${describeYearlyChange(rate)} for ten years.`}
      action={canApply ? { label: 'Try it', onPress: () => onApply(rate) } : undefined}
    />
  );
}
