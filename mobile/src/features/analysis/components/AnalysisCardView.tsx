import { formatMetric } from '@keelson/core/analysis/formatMetric';
import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { openAnalysis } from '../openAnalysis';
import { AnalysisFigures } from './AnalysisFigures';

export function AnalysisCardView({ card }: CardViewProps<AnalysisCard>): ReactElement {
  const soleMetric = card.metrics.length === 1 ? card.metrics[0] : undefined;

  return (
    <Card hasCoachEdge title={card.title}>
      {soleMetric && (
        <HeadlineFigure
          label={soleMetric.label}
          value={formatMetric(soleMetric.value, soleMetric.format)}
        />
      )}
      <AnalysisFigures metrics={soleMetric ? [] : card.metrics} chart={card.chart} />
      <CardLink label="See the full check-up" onPress={openAnalysis} />
    </Card>
  );
}
