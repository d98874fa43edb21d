import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Column, Row } from './Flex';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };
type SkeletonRowsProps = { rowCount?: number };

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands where content will be. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.tile,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[styles.block, { width, height, borderRadius: radius }, pulseStyle]} />
  );
}

/** The shape of ListRows with a logo, two lines and a figure. */
export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactElement {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.control} />
          <Column flex={1} gap="sm">
            <Skeleton width="40%" />
            <Skeleton width="65%" height={10} />
          </Column>
          <Column gap="sm" align="flex-end">
            <Skeleton width={72} />
            <Skeleton width={44} height={10} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  row: { paddingVertical: spacing.md },
});
