import { formatUsd } from '@keelson/core/formatting/numbers';
import {
  findImpliedGrowthRate,
  type ModelInputs,
} from '@keelson/core/valuation/discountedCashFlow';
import { formatRate } from '@keelson/core/valuation/labels';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

import { isWithinGrowthRange } from './WhatIfCard';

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
  return (
    <Notice
      {...noticeProps}
      message={`${formatUsd(price)} is fair if free cash flow ${rate < 0 ? 'shrinks' : 'grows'} ${formatRate(Math.abs(rate))} a year for ten years.`}
      action={
        isWithinGrowthRange(rate) ? { label: 'Try it', onPress: () => onApply(rate) } : undefined
      }
    />
  );
}
