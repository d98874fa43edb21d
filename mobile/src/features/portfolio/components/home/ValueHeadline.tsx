import type { Portfolio } from '@keelson/core/api/portfolio';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '@/components/ChangeText';
import { Row } from '@/components/Flex';
import { HeroAmount } from '@/components/HeroAmount';
import { CompactTextScale, Text } from '@/components/Text';
import { useSessionLabel } from '@/features/market/hooks/useMarketStatus';
import { spacing } from '@/theme/tokens';

import { hasReturn, type ChartPoint } from '../../valueChart';
import { PortfolioFreshnessBadge } from '../PortfolioFreshnessBadge';

type ValueHeadlineProps = { portfolio: Portfolio; selectedPoint: ChartPoint | undefined };

export function ValueHeadline({ portfolio, selectedPoint }: ValueHeadlineProps): ReactElement {
  const totalLabel = portfolio.is_partial ? 'Total value (partial)' : 'Total value';
  const totalValue = portfolio.freshness ? portfolio.total_value : null;
  return (
    <View>
      <Row justify="space-between" style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {selectedPoint ? formatCalendarDate(selectedPoint.date, 'monthDayYear') : totalLabel}
        </Text>
        <PortfolioFreshnessBadge />
      </Row>
      <HeroAmount value={selectedPoint?.value ?? totalValue} />
      {/* A line that wrapped during a scrub would move the chart under the finger. */}
      <CompactTextScale>
        <HeadlineChange portfolio={portfolio} selectedPoint={selectedPoint} />
      </CompactTextScale>
    </View>
  );
}

function HeadlineChange({ portfolio, selectedPoint }: ValueHeadlineProps): ReactElement {
  const dayLabel = useSessionLabel(portfolio.day_change_date);
  if (selectedPoint) {
    return hasReturn(selectedPoint) ? (
      <ChangeText amount={selectedPoint.gain} suffix="up to this day" />
    ) : (
      <Text color="textSecondary">Estimated from today’s holdings</Text>
    );
  }
  if (!portfolio.freshness) return <Text color="textSecondary">Waiting for prices</Text>;
  return (
    <ChangeText amount={portfolio.day_change} pct={portfolio.day_change_pct} suffix={dayLabel} />
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: spacing.xl },
  label: { flexShrink: 1 },
});
