import type { FinancialPlan } from '@keelson/core/api/planning';
import { formatPct } from '@keelson/core/formatting/numbers';
import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LegendMarker } from '@/components/charts/Legend';
import { Column, Row } from '@/components/Flex';
import { Term } from '@/components/Term';
import { CompactTextScale, Text } from '@/components/Text';

import { ALLOCATION_SERIES, AllocationBars } from './AllocationBars';

type TargetAllocationCardProps = { plan: FinancialPlan };

export function TargetAllocationCard({ plan }: TargetAllocationCardProps): ReactElement {
  const { current_allocation: current, target_allocation: target } = plan;
  const rows = [
    ...(current ? [{ label: 'Now', allocation: current }] : []),
    { label: 'Target', allocation: target },
  ];
  const series = ALLOCATION_SERIES.filter(
    ({ assetClass }) => target[assetClass] || current?.[assetClass],
  );
  return (
    <Card
      title="Your mix"
      trailing={<Badge tone="coach" label={RISK_BAND_LABELS[plan.risk_band]} />}
    >
      <AllocationBars rows={rows} hasLegend={false} />
      <CompactTextScale>
        <Column gap="xs">
          <Row aria-hidden justify="flex-end">
            {rows.map(({ label }) => (
              <Text key={label} variant="label" align="right" style={styles.figure}>
                {label}
              </Text>
            ))}
          </Row>
          {series.map(({ assetClass, label, color }) => (
            <Row key={assetClass} aria-hidden>
              <LegendMarker color={color} />
              <Text variant="bodySmall" color="textBody" style={styles.name}>
                {label}
              </Text>
              {rows.map((row) => (
                <Text
                  key={row.label}
                  variant="bodySmall"
                  weight="semibold"
                  color="text"
                  align="right"
                  isTabular
                  style={styles.figure}
                >
                  {formatPct(row.allocation[assetClass], 0)}
                </Text>
              ))}
            </Row>
          ))}
        </Column>
      </CompactTextScale>
      <Text variant="bodySmall">
        {plan.allocation_summary} Investors call this mix{' '}
        <Term name="Asset allocation">asset allocation</Term>.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, figure: { minWidth: 52 } });
