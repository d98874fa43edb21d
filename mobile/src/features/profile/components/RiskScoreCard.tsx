import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import { getRiskBand } from '@keelson/core/profile/riskScore';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';

import { RISK_BAND_DESCRIPTIONS } from '../riskQuestions';

type RiskScoreCardProps = { score: number };

const MAX_RISK_SCORE = 25;

export function RiskScoreCard({ score }: RiskScoreCardProps): ReactElement {
  const riskBand = getRiskBand(score);
  return (
    <Card>
      <Column gap="none">
        <Term name="Risk tolerance" variant="label" />
        <Row justify="space-between" align="baseline" isWrapping>
          <Text variant="title">{RISK_BAND_LABELS[riskBand]}</Text>
          <Text variant="bodySmall">
            Score <Text variant="heading">{score}</Text> of {MAX_RISK_SCORE}
          </Text>
        </Row>
      </Column>
      <ProgressMeter label="Risk score" fraction={score / MAX_RISK_SCORE} />
      <Text variant="bodySmall">{RISK_BAND_DESCRIPTIONS[riskBand]}</Text>
    </Card>
  );
}
