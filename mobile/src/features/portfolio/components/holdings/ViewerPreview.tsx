import type { Portfolio } from '@keelson/core/api/portfolio';
import { formatDecimal, formatWeightPct } from '@keelson/core/formatting/numbers';
import { roundViewerFigures } from '@keelson/core/portfolio/viewerFigures';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeText } from '@/components/ChangeText';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/theme/tokens';

type ViewerPreviewProps = { portfolio: Portfolio };

const PREVIEW_ROW_COUNT = 3;

export function ViewerPreview({ portfolio }: ViewerPreviewProps): ReactElement {
  const { holdings, total_gain_pct } = portfolio;
  const rows = holdings.slice(0, PREVIEW_ROW_COUNT).map(roundViewerFigures);
  const remainingCount = holdings.length - rows.length;
  return (
    <>
      <Column gap="sm" style={styles.table}>
        <Row>
          <Text variant="label" style={styles.name}>
            Viewers see
          </Text>
          <Text variant="label" style={styles.figure}>
            Weight
          </Text>
          <Text variant="label" style={styles.figure}>
            Gain
          </Text>
        </Row>
        {rows.map(({ symbol, weight_pct, gain_pct }) => (
          <Row key={symbol} accessible>
            <Text variant="bodyStrong" style={styles.name}>
              {symbol}
            </Text>
            <Text variant="bodySmall" color="text" isTabular style={styles.figure}>
              {formatWeightPct(weight_pct)}
            </Text>
            <ChangeText
              variant="bodySmall"
              pct={gain_pct}
              fractionDigits={0}
              style={styles.figure}
            />
          </Row>
        ))}
        <Row justify="space-between" isWrapping>
          <Text variant="caption">
            {rows.length === 0 && 'Each holding, once you add some'}
            {remainingCount > 0 && `The same for ${formatDecimal(remainingCount)} more`}
          </Text>
          {total_gain_pct !== null && (
            <ChangeText
              variant="caption"
              pct={total_gain_pct}
              fractionDigits={0}
              suffix="overall"
            />
          )}
        </Row>
      </Column>
      <Footnote icon="shield">
        Viewers never see your quantities, costs, notes or total. From a gain and today’s price,
        they could work out roughly what you paid per share.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  name: { flex: 1 },
  figure: { minWidth: 60, textAlign: 'right' },
});
