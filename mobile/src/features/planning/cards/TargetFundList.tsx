import type { TargetFund } from '@keelson/core/api/coach-cards/planningCards';
import { formatExactPct, formatPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { WatchButton } from '@/features/market/components/WatchButton';
import { openTicker } from '@/features/market/marketRoutes';
import { spacing } from '@/theme/tokens';

type TargetFundListProps = { title: string; funds: readonly TargetFund[] };

export function TargetFundList({ title, funds }: TargetFundListProps): ReactElement | null {
  if (funds.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text variant="label">{title}</Text>
      {funds.map(({ symbol, label, weight_pct, expense_ratio_pct }, index) => (
        <ListRow
          key={symbol}
          title={symbol}
          titleDetail={`${formatExactPct(expense_ratio_pct)} fee`}
          subtitle={label}
          maxLineCount={2}
          leading={<InstrumentLogo symbol={symbol} size={32} />}
          value={formatPct(weight_pct, 0)}
          trailing={<WatchButton symbol={symbol} variant="bare" />}
          hasDivider={index > 0}
          onPress={() => openTicker(symbol)}
        />
      ))}
    </View>
  );
}

// The last row's own padding already separates the list from what follows.
const styles = StyleSheet.create({ list: { marginBottom: -spacing.sm } });
