import type { FundSummary } from '@keelson/core/api/funds';
import { formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { formatProportion } from '@keelson/core/funds/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, spacing } from '@/theme/tokens';

type FundRowProps = { fund: FundSummary; hasDivider: boolean };

export function FundRow({ fund, hasDivider }: FundRowProps): ReactElement {
  const { id, name, manager, report, top_positions } = fund;
  const hasLargeText = useHasLargeText();
  const textStyle = hasLargeText ? styles.fullWidthText : styles.text;
  const badgeCount = useIsNarrow() ? 2 : 3;
  const topPositions = top_positions.filter(({ symbol }) => symbol !== null).slice(0, badgeCount);
  return (
    <Touchable
      style={[styles.row, hasDivider && styles.divider]}
      onPress={() => router.push(`/funds/${id}`)}
    >
      <Avatar name={name} />
      <Column flex={1} gap="none">
        <Row align="flex-start" isWrapping={hasLargeText}>
          <Text variant="bodyStrong" numberOfLines={2} style={textStyle}>
            {name}
          </Text>
          {report && (
            <Text variant="bodyStrong" isTabular>
              {formatAbbreviatedUsd(report.total_value_usd)}
            </Text>
          )}
        </Row>
        <Row isWrapping={hasLargeText}>
          <Text variant="caption" numberOfLines={1} style={textStyle}>
            {manager}
          </Text>
          <Text variant="caption">
            {report ? formatCountWithNoun(report.position_count, 'position') : 'No filing yet'}
          </Text>
        </Row>
        {topPositions.length > 0 && (
          <Row gap="xs" isWrapping style={styles.holdings}>
            {topPositions.map(({ cusip, symbol, weight_pct }) => (
              <Badge key={cusip} label={`${symbol} ${formatProportion(weight_pct)}`} />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  fullWidthText: { width: '100%' },
  text: { flex: 1 },
  holdings: { marginTop: spacing.sm },
});
