import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Text } from './Text';

type HeadlineFigureProps = { label: string; value: string };

/** The one figure that opens a card. */
export function HeadlineFigure({ label, value }: HeadlineFigureProps): ReactElement {
  return (
    <View accessible>
      <Text variant="label">{label}</Text>
      <FittedText variant="title">{value}</FittedText>
    </View>
  );
}
