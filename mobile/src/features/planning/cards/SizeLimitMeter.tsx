import { formatExactPct } from '@keelson/core/formatting/numbers';
import { formatProportion } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Text } from '@/components/Text';
import { colors } from '@/theme/tokens';

type SizeLimitMeterProps = { weightPct: number; limitPct: number };

export function SizeLimitMeter({ weightPct, limitPct }: SizeLimitMeterProps): ReactElement {
  const scalePct = Math.min(Math.max(1.2 * weightPct, 2 * limitPct), 100);
  const weightText =
    weightPct > 0 ? `${formatProportion(weightPct)} of your money` : 'You hold none';
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" weight="semibold" color="text">
          {weightText}
        </Text>
        <Row gap="xs">
          <View style={styles.tick} />
          <Text variant="caption">Limit {formatExactPct(limitPct)}</Text>
        </Row>
      </Row>
      <View style={styles.meter}>
        <ProgressMeter
          label={weightText}
          fraction={weightPct / scalePct}
          color={weightPct > limitPct ? 'warning' : 'primary'}
          height={8}
        />
        <View
          style={[styles.tick, styles.limitTick, { left: `${(100 * limitPct) / scalePct}%` }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: { justifyContent: 'center' },
  tick: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.text },
  limitTick: { position: 'absolute', height: 16 },
});
