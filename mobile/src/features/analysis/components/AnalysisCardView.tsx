import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { openAnalysis } from '../openAnalysis';
import { AnalysisFigures } from './AnalysisFigures';

export function AnalysisCardView({ card }: CardViewProps<AnalysisCard>): ReactElement {
  return (
    <Card hasCoachEdge title={card.title}>
      <AnalysisFigures metrics={card.metrics} chart={card.chart} />
      <CardLink label="See the full check-up" onPress={openAnalysis} />
    </Card>
  );
}
