import { formatMetric } from '@keelson/core/analysis/formatMetric';
import type { CorrelationsChart } from '@keelson/core/api/analysis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Legend } from '@/components/charts/Legend';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { chartColors, colors } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

const POSITIVE_COLOR = chartColors[1];
const NEGATIVE_COLOR = colors.gain;

type CorrelationGridProps = { chart: CorrelationsChart };
type GridCellProps = { text?: string; backgroundColor?: string };

/** The lower triangle of the matrix: a stronger colour is a stronger correlation. */
export function CorrelationGrid({ chart: { symbols, rows } }: CorrelationGridProps): ReactElement {
  const columnSymbols = symbols.slice(0, -1);
  const summary = rows
    .flatMap((row, rowIndex) =>
      row.map(
        (value, index) =>
          `${symbols[index]} and ${symbols[rowIndex]}, ${formatMetric(value, 'ratio')}`,
      ),
    )
    .join('. ');

  return (
    <Column>
      <Column gap="xs" accessible role="img" aria-label={`How closely each pair moves. ${summary}`}>
        {symbols.slice(1).map((rowSymbol, rowIndex) => (
          <Row key={rowSymbol} gap="xs">
            <GridCell text={rowSymbol} />
            {columnSymbols.map((columnSymbol, columnIndex) => (
              <GridCell
                key={columnSymbol}
                {...getValueCellProps(rows[rowIndex + 1]?.[columnIndex])}
              />
            ))}
          </Row>
        ))}
        <Row gap="xs">
          <GridCell />
          {columnSymbols.map((symbol) => (
            <GridCell key={symbol} text={symbol} />
          ))}
        </Row>
      </Column>
      <Legend
        items={[
          { label: 'Move together', color: POSITIVE_COLOR },
          { label: 'Move apart', color: NEGATIVE_COLOR },
        ]}
      />
    </Column>
  );
}

function GridCell({ text, backgroundColor }: GridCellProps): ReactElement {
  return (
    <View style={[styles.cell, { backgroundColor }]}>
      {text !== undefined && (
        <FittedText
          variant="caption"
          align="center"
          color={backgroundColor ? 'text' : 'textSecondary'}
        >
          {text}
        </FittedText>
      )}
    </View>
  );
}

function getValueCellProps(correlation: number | null | undefined): GridCellProps {
  if (correlation === undefined) return {};
  const strength = correlation ?? 0;
  return {
    text: formatMetric(correlation, 'ratio'),
    backgroundColor: applyOpacity(
      strength < 0 ? NEGATIVE_COLOR : POSITIVE_COLOR,
      0.08 + 0.5 * strength ** 2,
    ),
  };
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 30, justifyContent: 'center', borderRadius: 6 },
});
