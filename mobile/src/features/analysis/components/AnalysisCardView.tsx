import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { AnalysisFigures } from './AnalysisFigures';
import { AnalysisLinkRow } from './AnalysisLinkRow';

export function AnalysisCardView({ card }: CardViewProps<AnalysisCard>): ReactElement {
  return (
    <Card hasCoachEdge title={card.title}>
      <AnalysisFigures metrics={card.metrics} chart={card.chart} />
      <Divider />
      <AnalysisLinkRow />
    </Card>
  );
}
