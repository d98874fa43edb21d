import type { FinancialYear } from '@keelson/core/api/valuation';
import { formatAbbreviated } from '@keelson/core/formatting/numbers';
import { FINANCIAL_METRICS } from '@keelson/core/valuation/financialTrends';
import {
  FINANCIAL_METRIC_NAMES,
  formatFiscalYear,
  formatReportedAmount,
} from '@keelson/core/valuation/labels';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Row } from '@/components/Flex';
import { TERM_HINT, termUnderline } from '@/components/Term';
import { openTerm } from '@/components/termStore';
import { CompactTextScale, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, sizes, spacing } from '@/theme/tokens';
import { getChartColor } from '@/theme/tones';

type FinancialResultsProps = { financials: FinancialYear[]; currency: string };
type YearRowProps = { year: FinancialYear; currency: string; isSelected: boolean };

/** Each column is as wide as its header needs. */
const COLUMN_FLEX = { revenue: 1.8, net_income: 2, free_cash_flow: 2.4 };

/** A bar chart over a table, whose header is the legend and whose rows follow the finger. */
export function FinancialResults({ financials, currency }: FinancialResultsProps): ReactElement {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const selectedYear = financials[scrubIndex ?? financials.length - 1];
  return (
    <>
      <BarChart
        summary="Revenue, net income and free cash flow by year. The table below lists the figures."
        labels={financials.map((year) => formatFiscalYear(year.fiscal_year))}
        series={FINANCIAL_METRICS.map((metric, index) => ({
          color: getChartColor(index),
          values: financials.map((year) => (year[metric] === null ? null : Number(year[metric]))),
        }))}
        onScrub={setScrubIndex}
      />
      <CompactTextScale>
        <View style={styles.table}>
          <TableHeader currency={currency} />
          {[...financials].reverse().map((year) => (
            <YearRow
              key={year.period_end}
              year={year}
              currency={currency}
              isSelected={year === selectedYear}
            />
          ))}
        </View>
      </CompactTextScale>
    </>
  );
}

function TableHeader({ currency }: Pick<FinancialResultsProps, 'currency'>): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <Row gap="xs" align="flex-start" style={styles.header}>
      <Text variant="caption" style={[styles.yearCell, styles.currency]}>
        {currency !== 'USD' && currency}
      </Text>
      {FINANCIAL_METRICS.map((metric, index) => (
        <Touchable
          key={metric}
          accessibilityHint={TERM_HINT}
          style={[styles.headerCell, { flex: COLUMN_FLEX[metric] }]}
          onPress={() => openTerm(FINANCIAL_METRIC_NAMES[metric])}
        >
          <View style={[styles.seriesMarker, { backgroundColor: getChartColor(index) }]} />
          <Text
            variant="caption"
            align="right"
            style={[termUnderline, isNarrow && styles.narrowHeaderText]}
          >
            {FINANCIAL_METRIC_NAMES[metric]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function YearRow({ year, currency, isSelected }: YearRowProps): ReactElement {
  const figures = FINANCIAL_METRICS.map(
    (metric) => `${FINANCIAL_METRIC_NAMES[metric]} ${formatReportedAmount(year[metric], currency)}`,
  );
  const amountColor = isSelected ? 'text' : 'textBody';
  return (
    <Row
      accessible
      role="group"
      aria-label={`Fiscal ${year.fiscal_year}: ${figures.join(', ')}`}
      gap="xs"
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text variant="caption" isTabular style={styles.yearCell}>
        {formatFiscalYear(year.fiscal_year)}
      </Text>
      {FINANCIAL_METRICS.map((metric) => (
        <Text
          key={metric}
          variant="bodySmall"
          weight={isSelected ? 'semibold' : undefined}
          color={Number(year[metric]) < 0 ? 'loss' : amountColor}
          align="right"
          isTabular
          style={{ flex: COLUMN_FLEX[metric] }}
        >
          {formatAbbreviated(year[metric], currency === 'USD' ? '$' : '')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -spacing.sm },
  header: { paddingHorizontal: spacing.sm },
  headerCell: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  // Wraps the two-word headers, which would otherwise touch their neighbours.
  narrowHeaderText: { marginLeft: spacing.xs },
  seriesMarker: { width: 18, height: 4, borderRadius: 2 },
  row: { paddingVertical: 6, paddingHorizontal: spacing.sm, borderRadius: spacing.sm },
  selectedRow: { backgroundColor: colors.surfaceRaised },
  yearCell: { flex: 1 },
  currency: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
});
