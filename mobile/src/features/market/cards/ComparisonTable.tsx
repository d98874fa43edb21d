import type { ComparedSecurity } from '@keelson/core/api/coach-cards/marketCards';
import { formatDecimal, formatPct, MISSING_VALUE } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Term } from '@/components/Term';
import { CompactTextScale } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, sizes, spacing } from '@/theme/tokens';

type ComparisonTableProps = { securities: readonly ComparedSecurity[] };
type Metric = { label: string; term: string; formatValue: (security: ComparedSecurity) => string };

const PRICE_VERDICTS = {
  undervalued: 'Low',
  fair: 'Fair',
  overvalued: 'High',
  not_computable: MISSING_VALUE,
};

const METRICS: Metric[] = [
  {
    label: 'Yearly swings',
    term: 'Volatility',
    formatValue: (security) => formatPct(security.volatility_pct),
  },
  {
    label: 'Worst fall',
    term: 'Maximum drawdown',
    formatValue: (security) => formatPct(security.max_drawdown_pct),
  },
  {
    label: 'Dividend yield',
    term: 'Dividend yield',
    formatValue: (security) => formatPct(security.dividend_yield_pct, 2),
  },
  {
    label: 'Yearly fee',
    term: 'Expense ratio',
    formatValue: (security) => formatPct(security.expense_ratio_pct, 2),
  },
  {
    label: 'P/E ratio',
    term: 'P/E ratio',
    formatValue: (security) => formatDecimal(security.price_to_earnings, 1),
  },
  {
    label: 'Price vs value',
    term: 'Intrinsic value',
    formatValue: (security) => PRICE_VERDICTS[security.valuation_label ?? 'not_computable'],
  },
  {
    label: 'Funds buy / sell',
    term: '13F filing',
    formatValue: ({ fund_moves }) =>
      fund_moves ? `${fund_moves.buyer_count} / ${fund_moves.seller_count}` : MISSING_VALUE,
  },
];

/** A metric that no security has gets no row. With little room, each label sits above its row. */
export function ComparisonTable({ securities }: ComparisonTableProps): ReactElement {
  const isStacked = securities.length > (useIsNarrow() ? 2 : 3);
  const rows = METRICS.map((metric) => ({
    ...metric,
    values: securities.map(metric.formatValue),
  })).filter(({ values }) => values.some((value) => value !== MISSING_VALUE));

  return (
    <View>
      <View style={[styles.header, !isStacked && styles.inlineRow]}>
        {!isStacked && <View style={styles.label} />}
        <Cells
          values={securities.map(({ symbol }) => symbol)}
          variant="label"
          isStacked={isStacked}
        />
      </View>
      {rows.map(({ label, term, values }) => (
        <View key={label} style={[styles.row, !isStacked && styles.inlineRow]}>
          <View style={!isStacked && styles.label}>
            <CompactTextScale>
              <Term name={term} variant="caption">
                {label}
              </Term>
            </CompactTextScale>
          </View>
          <Cells values={values} variant="bodyStrong" isStacked={isStacked} />
        </View>
      ))}
    </View>
  );
}

type CellsProps = { values: string[]; variant: 'label' | 'bodyStrong'; isStacked: boolean };

function Cells({ values, variant, isStacked }: CellsProps): ReactElement {
  return (
    <Row accessible gap={isStacked ? 'sm' : 'xs'} flex={isStacked ? undefined : 1}>
      {values.map((value, index) => (
        <Column key={index} flex={1}>
          <FittedText variant={variant} color="text" align={isStacked ? 'left' : 'right'} isTabular>
            {value}
          </FittedText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 96 },
});
