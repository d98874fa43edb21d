import { formatSignedPct } from '@keelson/core/formatting/numbers';
import { type Assumptions, WHAT_IF_RANGES } from '@keelson/core/valuation/discountedCashFlow';
import { formatFractionAsPct } from '@keelson/core/valuation/labels';
import { compareWithPrice } from '@keelson/core/valuation/marginOfSafety';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SliderField } from '@/components/fields/SliderField';
import { Column, Row } from '@/components/Flex';
import { HeroAmount } from '@/components/HeroAmount';
import { SectionHeading } from '@/components/SectionHeading';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';

import { LABEL_TONES, ValuationBadge } from './ValuationBadge';
import { ValueGauge } from './ValueGauge';

type WhatIfCardProps = {
  valuePerShare: string;
  price: string | null;
  assumptions: Assumptions;
  isCustomized: boolean;
  /** Null restores the model's own assumptions. */
  onChange: (assumptions: Assumptions | null) => void;
};

const STEP_PCT = 0.5;

export function WhatIfCard({
  valuePerShare,
  price,
  assumptions,
  isCustomized,
  onChange,
}: WhatIfCardProps): ReactElement {
  const { growth_rate, discount_rate } = assumptions;
  const comparison = price === null ? null : compareWithPrice(valuePerShare, price);
  return (
    <Card testID="what-if-card">
      <View>
        <Row justify="space-between">
          <Text variant="label">{isCustomized ? 'Your estimate' : 'Our estimate'}</Text>
          {comparison && <ValuationBadge label={comparison.label} />}
        </Row>
        <HeroAmount value={valuePerShare} cents="full" />
        {comparison && (
          <Text variant="bodySmall">
            <Text weight="semibold" color={LABEL_TONES[comparison.label]} isTabular>
              {formatSignedPct(100 * comparison.margin_of_safety)}
            </Text>{' '}
            <Term name="Margin of safety">margin of safety</Term>
          </Text>
        )}
      </View>
      {price !== null && <ValueGauge intrinsicValue={valuePerShare} price={price} />}
      <Column gap="xs">
        <Divider />
        <SectionHeading
          title="What if…"
          action={isCustomized ? { label: 'Reset', onPress: () => onChange(null) } : undefined}
        />
      </Column>
      <Column gap="xs">
        <SliderField
          label="Yearly growth"
          value={100 * growth_rate}
          valueText={formatFractionAsPct(growth_rate)}
          min={WHAT_IF_RANGES.growth_rate.minPct}
          max={WHAT_IF_RANGES.growth_rate.maxPct}
          step={STEP_PCT}
          onChange={(growthPct) => onChange({ growth_rate: growthPct / 100, discount_rate })}
        />
        <SliderField
          label="Discount rate"
          term="Discount rate"
          value={100 * discount_rate}
          valueText={formatFractionAsPct(discount_rate)}
          min={WHAT_IF_RANGES.discount_rate.minPct}
          max={WHAT_IF_RANGES.discount_rate.maxPct}
          step={STEP_PCT}
          onChange={(discountPct) => onChange({ growth_rate, discount_rate: discountPct / 100 })}
        />
      </Column>
    </Card>
  );
}
