import type { PricedHolding } from '@keelson/core/api/portfolio';
import { formatInstant } from '@keelson/core/formatting/dates';
import { formatQuantity, formatUsd, formatWeightPct } from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/Badge';
import type { Action } from '@/components/Button';
import { ChangeText } from '@/components/ChangeText';
import { TrendLine } from '@/components/charts/TrendLine';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { CompactTextScale, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openTicker } from '@/features/market/marketRoutes';
import { colors, sizes, spacing, type ColorName } from '@/theme/tokens';

import { openHoldingEditor } from '../../holdingRoutes';

type HoldingRowProps = {
  holding: PricedHolding;
  sparkline: number[] | undefined;
  /** Shows the day's change in place of the gain. */
  showsDayChange: boolean;
  showsPriceTime: boolean;
  onShowActions: (holding: PricedHolding) => void;
  onDelete: (holding: PricedHolding) => void;
};

type SwipeActionProps = Required<Action> & { color: ColorName };

const MAX_VALUE_WITH_LINE = 10_000_000;
const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

export function HoldingRow({
  holding,
  sparkline,
  showsDayChange,
  showsPriceTime,
  onShowActions,
  onDelete,
}: HoldingRowProps): ReactElement {
  const { id, symbol, quantity, price, as_of } = holding;
  const hasRoomForLine = Number(holding.value) < MAX_VALUE_WITH_LINE;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The end of a swipe also arrives as a press.
  const isSwipedRef = useRef(false);
  // Few rows are ever swiped, so the actions mount on the first drag.
  const [areActionsMounted, setAreActionsMounted] = useState(false);

  // The list reuses this row for another holding.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [id]);

  function startSwipe(): void {
    isSwipedRef.current = true;
    setAreActionsMounted(true);
  }

  function runAction(action: (holding: PricedHolding) => void): void {
    swipeableRef.current?.close();
    action(holding);
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    runAction(nativeEvent.actionName === 'delete' ? onDelete : openHoldingEditor);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={() => (
        <View aria-hidden style={styles.actions}>
          {areActionsMounted && (
            <CompactTextScale>
              <SwipeAction
                label="Edit"
                icon="edit"
                color="primary"
                onPress={() => runAction(openHoldingEditor)}
              />
              <SwipeAction
                label="Delete"
                icon="delete"
                color="loss"
                onPress={() => runAction(onDelete)}
              />
            </CompactTextScale>
          )}
        </View>
      )}
    >
      <ListRow
        testID="holding-row"
        title={symbol}
        titleDetail={price === null ? 'No price' : formatWeightPct(holding.weight_pct)}
        subtitle={
          price === null
            ? formatShareCount(quantity)
            : `${formatQuantity(quantity)} × ${formatUsd(price)}`
        }
        maxLineCount={2}
        leading={<InstrumentLogo symbol={symbol} logoUrl={holding.logo_url} />}
        middle={hasRoomForLine && sparkline ? <TrendLine values={sparkline} /> : undefined}
        value={formatUsd(holding.value)}
        valueDetail={
          showsDayChange ? (
            <ChangeText variant="caption" pct={holding.day_change_pct} suffix="1D" />
          ) : (
            <ChangeText variant="caption" pct={holding.gain_pct} fractionDigits={1} />
          )
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => !isSwipedRef.current && openTicker(symbol)}
        onLongPress={() => !isSwipedRef.current && onShowActions(holding)}
      />
      {showsPriceTime && as_of !== null && (
        <Row style={styles.priceTime}>
          <Badge icon="clock" label={`As of ${formatInstant(as_of, 'monthDayYear')}`} />
        </Row>
      )}
    </Swipeable>
  );
}

function SwipeAction({ label, icon, color, onPress }: SwipeActionProps): ReactElement {
  return (
    <Touchable
      tabIndex={-1}
      style={[styles.action, { backgroundColor: colors[color] }]}
      onPress={onPress}
    >
      <Icon name={icon} color="background" />
      <Text variant="caption" weight="bold" color="background">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, backgroundColor: colors.background },
  actions: { width: 144, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  priceTime: {
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: sizes.logo + spacing.sm,
  },
});
