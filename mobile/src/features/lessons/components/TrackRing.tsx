import type { TrackId } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { colors } from '@/theme/tokens';

import { TRACK_ICONS } from '../lessonDisplay';

type TrackRingProps = { track: TrackId; completedFraction: number; size?: number };

/** A track's icon inside its progress ring. The text beside it carries the count. */
export function TrackRing({ track, completedFraction, size = 44 }: TrackRingProps): ReactElement {
  const color = completedFraction === 1 ? 'gain' : 'primary';
  const strokeWidth = size / 14;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth };

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} fill={colors.surface} />
          {completedFraction > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * completedFraction, circumference]}
            />
          )}
        </Svg>
      </View>
      <Icon name={TRACK_ICONS[track]} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
