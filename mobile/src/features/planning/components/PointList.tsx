import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/tokens';

type PointListProps = {
  title?: string;
  points: readonly string[];
  icon: IconName;
  color?: ColorName;
};

export function PointList({ title, points, icon, color }: PointListProps): ReactElement | null {
  if (points.length === 0) return null;
  return (
    <Column gap="xs">
      {title !== undefined && <Text variant="label">{title}</Text>}
      {points.map((point, index) => (
        <Row key={index} align="flex-start">
          <View style={styles.icon}>
            <Icon name={icon} color={color} size={16} />
          </View>
          <Text variant="bodySmall" color="textBody" style={styles.text}>
            {point}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, text: { flex: 1 } });
