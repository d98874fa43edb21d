import type { PlanStep } from '@keelson/core/api/coach-cards/planningCards';
import { formatExactPct, formatExactUsd, formatUsd } from '@keelson/core/formatting/numbers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { StepNumber } from '@/components/StepNumber';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { openLesson } from '@/features/lessons/openLesson';
import { openTicker } from '@/features/market/marketRoutes';
import { sizes, spacing } from '@/theme/tokens';

import { PurchaseSheet } from './PurchaseSheet';

type PlanStepRowProps = { step: PlanStep; number: number };

const MIN_WHOLE_DOLLAR_TRADE = 100;

const LESSON_SLUGS = {
  save_cash: 'emergency-fund',
  claim_employer_match: 'employer-match',
  repay_debt: 'debt-payoff-methods',
};

export function PlanStepRow({ step, number }: PlanStepRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasLargeText = useHasLargeText();
  const { action, symbol = '', expense_ratio_pct } = step;

  function openStep(): void {
    if (action === 'buy') setIsSheetVisible(true);
    else if (action === 'sell') openTicker(symbol);
    else openLesson(LESSON_SLUGS[action]);
  }

  return (
    <View>
      <Touchable style={styles.row} onPress={openStep}>
        <StepNumber number={number} />
        <Column gap="none" flex={1}>
          <Row align="flex-start" gap="xs" isWrapping={hasLargeText}>
            <Text variant="bodyStrong" style={hasLargeText ? styles.fullWidthTitle : styles.title}>
              {step.title}
            </Text>
            <Row gap="none">
              {step.amount !== null && (
                <Text variant="bodyStrong" isTabular>
                  {formatStepAmount(action, step.amount)}
                </Text>
              )}
              <Icon name="chevronRight" size={18} />
            </Row>
          </Row>
          <Text variant="caption">{step.detail}</Text>
          {expense_ratio_pct !== undefined && (
            <Text variant="caption">
              Fee about {formatExactPct(expense_ratio_pct)} · or buy {step.alternative_symbol}
            </Text>
          )}
        </Column>
      </Touchable>
      {action === 'buy' && (
        <PurchaseSheet
          step={step}
          symbol={symbol}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

/** Selling a whole position gives an amount with cents, which would stand out in the column. */
function formatStepAmount(action: PlanStep['action'], amount: string): string {
  const isTrade = action === 'buy' || action === 'sell';
  return isTrade && Number(amount) >= MIN_WHOLE_DOLLAR_TRADE
    ? formatUsd(amount, 0)
    : formatExactUsd(amount);
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: 2,
    marginRight: -spacing.xs,
  },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
});
