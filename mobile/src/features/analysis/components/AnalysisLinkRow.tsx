import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/theme/tokens';

import { listGroupFindings } from '../findingGroups';
import { usePortfolioAnalysis } from '../hooks/usePortfolioAnalysis';
import { openAnalysis } from '../openAnalysis';

/** The last row of a card, under a divider. */
export function AnalysisLinkRow(): ReactElement {
  const findings = usePortfolioAnalysis().data?.findings ?? [];
  const reviewCount = listGroupFindings(findings, 'review').length;

  return (
    <Touchable style={styles.row} onPress={openAnalysis}>
      <Icon name="analysis" size={20} color="primary" />
      <Text variant="bodyStrong" style={styles.title}>
        Check-up
      </Text>
      {findings.length > 0 && (
        <Badge
          hasDot
          label={reviewCount > 0 ? `${reviewCount} to review` : 'Looks good'}
          tone={reviewCount > 0 ? 'warning' : 'gain'}
        />
      )}
      <Icon name="chevronRight" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  title: { flex: 1 },
});
