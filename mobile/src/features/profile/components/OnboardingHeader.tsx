import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/theme/tokens';

type OnboardingHeaderProps = { stepIndex: number; stepCount: number; onBack: () => void };

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onBack,
}: OnboardingHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevronLeft" label="Back" onPress={onBack} />
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <Text variant="caption" isTabular>{`${stepIndex + 1} of ${stepCount}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
});
