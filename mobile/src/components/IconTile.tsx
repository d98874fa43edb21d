import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme/tokens';
import { getToneColor, getToneTint, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted square, for the leading edge of a row. */
export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.logo,
}: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getToneTint(tone) }]}>
      <Icon name={icon} color={getToneColor(tone)} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
