import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../FittedText';
import { Column, Row } from '../Flex';
import { CompactTextScale, Text } from '../Text';
import { GaugeMarker } from './GaugeMarker';

type Zone = { label: string; color: string; relativeWidth: number; isActive: boolean };

type ZoneGaugeProps = {
  /** What the gauge shows, in a sentence, for screen readers. */
  summary: string;
  /** Three zones, from left to right. */
  zones: readonly Zone[];
  /** The marker's position, from 0 to 1. */
  position: number;
  /** Sits above the marker. */
  markerLabel?: string;
};

const LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

export function ZoneGauge({ summary, zones, position, markerLabel }: ZoneGaugeProps): ReactElement {
  return (
    <CompactTextScale>
      <Column accessible role="img" aria-label={summary} gap="sm">
        {markerLabel !== undefined && (
          <Row gap="none">
            <View style={{ flex: position }} />
            <Text variant="caption" weight="semibold" color="text" isTabular>
              {markerLabel}
            </Text>
            <View style={{ flex: 1 - position }} />
          </Row>
        )}
        <View style={styles.track}>
          {zones.map(({ label, color, relativeWidth, isActive }) => (
            <View
              key={label}
              style={[
                styles.zone,
                { flex: relativeWidth, backgroundColor: color },
                !isActive && styles.inactiveZone,
              ]}
            />
          ))}
          <GaugeMarker position={position} />
        </View>
        <Row gap="none">
          {zones.map(({ label, relativeWidth, isActive }, index) => (
            <Column key={label} flex={relativeWidth}>
              <FittedText
                variant="caption"
                color={isActive ? 'text' : 'textSecondary'}
                align={LABEL_ALIGNMENTS[index]}
              >
                {label}
              </FittedText>
            </Column>
          ))}
        </Row>
      </Column>
    </CompactTextScale>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2 },
  zone: { height: 10, borderRadius: 3 },
  inactiveZone: { opacity: 0.6 },
});
