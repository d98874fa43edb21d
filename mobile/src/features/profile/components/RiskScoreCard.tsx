import { RISK_BANDS } from '@keelson/core/api/profile';
import { RISK_BAND_LABELS } from '@keelson/core/profile/labels';
import { getRiskBand } from '@keelson/core/profile/riskScore';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ZoneGauge } from '@/components/charts/ZoneGauge';
import { Column, Row } from '@/components/Flex';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { chartColors } from '@/theme/tokens';

import { RISK_BAND_DESCRIPTIONS } from '../riskQuestions';

type RiskScoreCardProps = { score: number };

const MIN_RISK_SCORE = 5;
const MAX_RISK_SCORE = 25;
const BAND_COLORS = {
  conservative: chartColors[2],
  balanced: chartColors[0],
  aggressive: chartColors[1],
};

export function RiskScoreCard({ score }: RiskScoreCardProps): ReactElement {
  const riskBand = getRiskBand(score);
  return (
    <Card>
      <Column gap="none">
        <Term name="Risk tolerance" variant="label" />
        <Row justify="space-between" align="baseline" isWrapping>
          <Text role="heading" variant="title">
            {RISK_BAND_LABELS[riskBand]}
          </Text>
          <Text variant="bodySmall">
            Score <Text variant="heading">{score}</Text> of {MAX_RISK_SCORE}
          </Text>
        </Row>
      </Column>
      <ZoneGauge
        summary={`Risk score ${score}, on a scale from ${MIN_RISK_SCORE} to ${MAX_RISK_SCORE}`}
        zones={RISK_BANDS.map((band) => ({
          label: RISK_BAND_LABELS[band],
          color: BAND_COLORS[band],
          relativeWidth: 1,
          isActive: band === riskBand,
        }))}
        position={(score - MIN_RISK_SCORE) / (MAX_RISK_SCORE - MIN_RISK_SCORE)}
      />
      <Text variant="bodySmall">{RISK_BAND_DESCRIPTIONS[riskBand]}</Text>
    </Card>
  );
}
