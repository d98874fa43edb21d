import type { SectorChange } from '@keelson/core/api/marketOverview';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import {
  SECTOR_ETF_SYMBOLS,
  SECTOR_LABELS,
  SHORT_SECTOR_LABELS,
} from '@keelson/core/market/sectors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { TileGrid } from '@/components/TileGrid';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

import { openTicker } from '../marketRoutes';

type SectorTilesProps = { sectors: readonly SectorChange[] };

/** On a calm day even the largest move stays pale. */
const MIN_FULL_STRENGTH_PCT = 2;
const MIN_OPACITY = 0.1;
const MAX_OPACITY = 0.48;

/** The heat map: a tile's colour strength follows the size of its move. */
export function SectorTiles({ sectors }: SectorTilesProps): ReactElement {
  const isNarrow = useIsNarrow();
  const fullStrengthPct = Math.max(
    MIN_FULL_STRENGTH_PCT,
    ...sectors.map(({ change_pct }) => Math.abs(change_pct ?? 0)),
  );
  return (
    <TileGrid columnCount={isNarrow ? 2 : 3}>
      {sectors.map(({ sector, change_pct }) => (
        <Touchable
          key={sector}
          aria-label={`${SECTOR_LABELS[sector]}, ${formatSignedPct(change_pct)}`}
          style={[styles.tile, { backgroundColor: getTileColor(change_pct, fullStrengthPct) }]}
          onPress={() => openTicker(SECTOR_ETF_SYMBOLS[sector])}
        >
          <FittedText variant="caption" color="text">
            {SHORT_SECTOR_LABELS[sector]}
          </FittedText>
          <FittedText variant="bodyStrong" isTabular>
            {formatSignedPct(change_pct)}
          </FittedText>
        </Touchable>
      ))}
    </TileGrid>
  );
}

function getTileColor(changePct: number | null, fullStrengthPct: number): string {
  if (changePct === null || Math.abs(changePct) < 0.05) return colors.surfaceRaised;
  const opacity =
    MIN_OPACITY + ((MAX_OPACITY - MIN_OPACITY) * Math.abs(changePct)) / fullStrengthPct;
  return applyOpacity(changePct > 0 ? colors.gain : colors.lossFill, opacity);
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.sm - 1,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.tile,
  },
});
