import type {
  ImportResolution,
  PreviewRow,
  SkippedRow,
  SkipReason,
} from '@keelson/core/api/holdingImport';
import { formatQuantity } from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import { sumDecimals } from '@keelson/core/math/decimal';
import { hasKnownCost } from '@keelson/core/portfolio/lots';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { formatShareCost } from '../../lotText';

type ImportedPositionRowProps = {
  row: PreviewRow;
  resolution: ImportResolution | undefined;
  hasDivider: boolean;
  onResolve: (resolution: ImportResolution) => void;
};

type SkippedLineProps = { row: SkippedRow; hasDivider: boolean };

const SKIP_EXPLANATIONS: Record<SkipReason, string> = {
  cash: 'Cash or a money market fund',
  option: 'An option contract',
  fixed_income: 'A bond or CD',
  pending_activity: 'Not settled yet',
  total: 'A total, not a holding',
  footer: 'Text, not a holding',
  transaction_section: 'A past transaction',
  missing_symbol: 'It has no ticker',
  unknown_symbol: 'Not a US-listed stock or ETF that we know',
  short_position: 'A short position',
  invalid_quantity: 'The quantity is missing, zero or too large',
  invalid_cost: 'We couldn’t read the cost',
  unsupported_currency: 'We don’t support its currency',
  missing_exchange_rate: 'No exchange rate to combine its costs',
  extra_fields: 'It has more columns than the header',
};

export function ImportedPositionRow({
  row,
  resolution,
  hasDivider,
  onResolve,
}: ImportedPositionRowProps): ReactElement {
  const { symbol, quantity, held_quantity: heldQuantity } = row;
  return (
    <View>
      <ListRow
        title={symbol}
        subtitle={heldQuantity === null ? row.name : `You hold ${formatShareCount(heldQuantity)}`}
        maxLineCount={2}
        leading={<InstrumentLogo symbol={symbol} logoUrl={row.logo_url} />}
        value={formatShareCount(quantity)}
        valueDetail={
          <Text variant="caption" isTabular>
            {hasKnownCost(row) ? `at ${formatShareCost(row)}` : 'No cost in file'}
          </Text>
        }
        hasDivider={hasDivider}
      />
      {row.status === 'conflict' && (
        <Row role="radiogroup" aria-label={symbol} isWrapping style={styles.choices}>
          <Chip
            label={`Replace with ${formatQuantity(quantity)}`}
            isSelected={resolution === 'replace'}
            onPress={() => onResolve('replace')}
          />
          <Chip
            label={`Add to make ${formatQuantity(sumDecimals([quantity, heldQuantity ?? 0]))}`}
            isSelected={resolution === 'add'}
            onPress={() => onResolve('add')}
          />
        </Row>
      )}
    </View>
  );
}

export function SkippedLine({ row, hasDivider }: SkippedLineProps): ReactElement {
  return (
    <ListRow
      title={row.label || 'No ticker'}
      titleColor="textBody"
      subtitle={SKIP_EXPLANATIONS[row.reason]}
      maxLineCount={row.reason === 'footer' ? 1 : 2}
      valueDetail={<Text variant="caption">Line {row.line_number}</Text>}
      hasDivider={hasDivider}
    />
  );
}

const styles = StyleSheet.create({
  choices: { paddingBottom: spacing.md },
});
