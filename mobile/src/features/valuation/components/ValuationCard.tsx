import type { Valuation } from '@keelson/core/api/valuation';
import { describeGrowthBasis } from '@keelson/core/valuation/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { ValuationBadge } from './ValuationBadge';
import { ValueSummary } from './ValueSummary';

type ValuationCardProps = { valuation: Valuation };

export function ValuationCard({ valuation }: ValuationCardProps): ReactElement {
  const { symbol, label, reason, inputs } = valuation;
  return (
    <Card title="Valuation" trailing={<ValuationBadge label={label} />} testID="valuation-card">
      <ValueSummary valuation={valuation} />
      {reason !== null && (
        <Row gap="md" align="flex-start">
          <IconTile icon="balance" tone="neutral" />
          <Column flex={1} gap="xs">
            <Text variant="bodySmall" color="textBody">
              {reason}
            </Text>
            <Text variant="caption">
              This is a limit of our model, not a verdict on the company.
            </Text>
          </Column>
        </Row>
      )}
      {inputs && (
        <>
          <Text variant="caption">{describeGrowthBasis(inputs)} Debt and cash are left out.</Text>
          <CardLink label="How we got this" onPress={() => router.push(`/valuation/${symbol}`)} />
        </>
      )}
    </Card>
  );
}
