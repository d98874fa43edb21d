import { formatUsd } from '@keelson/core/formatting/numbers';
import { VALUATION_LABEL_NAMES } from '@keelson/core/valuation/labels';
import { compareWithPrice, FAIR_MARGIN } from '@keelson/core/valuation/marginOfSafety';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Flex';
import { CompactTextScale, Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

import { LABEL_TONES } from './ValuationBadge';

type ValueGaugeProps = { intrinsicValue: string; price: string };

/** The scale runs from a price of zero to this multiple of the value, which sits in the middle. */
const MAX_PRICE_RATIO = 2;
const MARKER_WIDTH = 8;

const ZONES = [
  { label: 'undervalued', width: 1 - FAIR_MARGIN, align: 'left' },
  { label: 'fair', width: 2 * FAIR_MARGIN, align: 'center' },
  { label: 'overvalued', width: 1 - FAIR_MARGIN, align: 'right' },
] as const;

export function ValueGauge({ intrinsicValue, price }: ValueGaugeProps): ReactElement {
  const { label, margin_of_safety } = compareWithPrice(intrinsicValue, price);
  const position = Math.min((1 - margin_of_safety) / MAX_PRICE_RATIO, 1);
  const summary = `${VALUATION_LABEL_NAMES[label]}: the price is ${formatUsd(price)} and the estimated value is ${formatUsd(intrinsicValue)}.`;

  return (
    <CompactTextScale>
      <View accessible role="img" aria-label={summary} style={styles.gauge}>
        <Row gap="none">
          <View style={{ flex: position }} />
          <Text variant="caption" weight="semibold" color="text" isTabular>
            Price {formatUsd(price)}
          </Text>
          <View style={{ flex: 1 - position }} />
        </Row>
        <View style={styles.track}>
          {ZONES.map((zone) => (
            <View
              key={zone.label}
              style={[
                styles.zone,
                { flex: zone.width, backgroundColor: colors[LABEL_TONES[zone.label]] },
                zone.label !== label && styles.inactiveZone,
              ]}
            />
          ))}
          <View style={styles.markerRange}>
            <View style={[styles.marker, { left: `${100 * position}%` }]} />
          </View>
        </View>
        <Row gap="none">
          {ZONES.map((zone) => (
            <Text
              key={zone.label}
              variant="caption"
              align={zone.align}
              style={{ flex: zone.width }}
            >
              {VALUATION_LABEL_NAMES[zone.label]}
            </Text>
          ))}
        </Row>
      </View>
    </CompactTextScale>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.sm },
  track: { flexDirection: 'row', gap: 2 },
  zone: { height: 10, borderRadius: 3 },
  inactiveZone: { opacity: 0.7 },
  markerRange: { position: 'absolute', top: -6, left: 0, right: MARKER_WIDTH },
  marker: {
    width: MARKER_WIDTH,
    height: 22,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
