import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ProgressMeter } from '@/components/ProgressMeter';
import { CompactTextScale, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { openTicker } from '@/features/market/marketRoutes';
import { sizes, spacing, type ColorName } from '@/theme/tokens';

type RankingRowProps = {
  security: { symbol: string | null; name: string; logo_url: string | null };
  value: string;
  /** Muted words before `value`. Narrow screens omit them. */
  detail?: string | null;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  color: ColorName;
};

const LOGO_SIZE = 32;

/** A security with a figure and a bar. It opens the ticker, if there is one. */
export function RankingRow({
  security,
  value,
  detail,
  fraction,
  color,
}: RankingRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const { symbol, name, logo_url } = security;
  const content = (
    <Column flex={1} gap="xs">
      <CompactTextScale>
        <Row>
          <Text
            variant="bodySmall"
            weight="semibold"
            color="text"
            numberOfLines={2}
            style={styles.name}
          >
            {name}
            {/* Two share classes of one company have the same name. */}
            {symbol !== null && symbol !== name && <Text variant="caption">{` ${symbol}`}</Text>}
          </Text>
          {detail && !isNarrow ? <Text variant="caption">{detail}</Text> : null}
          <Text variant="bodySmall" weight="semibold" color="text" isTabular>
            {value}
          </Text>
        </Row>
      </CompactTextScale>
      <View aria-hidden>
        <ProgressMeter label={name} fraction={fraction} color={color} height={4} />
      </View>
    </Column>
  );

  if (symbol === null) {
    return (
      <View accessible style={styles.row}>
        <IconTile icon="company" tone="neutral" size={LOGO_SIZE} />
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} onPress={() => openTicker(symbol)}>
      <InstrumentLogo symbol={symbol} logoUrl={logo_url} size={LOGO_SIZE} />
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
});
