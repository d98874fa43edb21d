import type { Finding, FindingId } from '@keelson/core/api/analysis';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { openLesson } from '@/features/lessons/openLesson';
import { askCoach } from '@/navigation/askCoach';
import type { Tone } from '@/theme/tones';

import { AnalysisFigures } from './AnalysisFigures';

const FINDING_ICONS: Record<FindingId, IconName> = {
  concentration: 'target',
  allocation: 'balance',
  sectors: 'grid',
  overlap: 'layers',
  stress_loss: 'storm',
  volatility: 'gauge',
  drawdown: 'trendDown',
  correlation: 'merge',
  fees: 'receipt',
  benchmark: 'lineChart',
  performers: 'trophy',
  dividends: 'cash',
};

const STATUS_TONES: Record<Finding['status'], Tone> = {
  review: 'warning',
  good: 'gain',
  info: 'primary',
  unknown: 'neutral',
};

type FindingCardProps = { finding: Finding };

export function FindingCard({ finding }: FindingCardProps): ReactElement {
  const { id, status, title, headline, explanation, action, lesson_slug } = finding;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={FINDING_ICONS[id]} tone={STATUS_TONES[status]} />
        <Column gap="none" flex={1}>
          <Text variant="label">{title}</Text>
          <Text variant="subheading" role="heading">
            {headline.replace(/\.$/, '')}
          </Text>
        </Column>
      </Row>
      <Text variant="bodySmall" color="textBody">
        {explanation}
      </Text>
      <AnalysisFigures metrics={finding.metrics} chart={finding.chart} />
      <Notice
        icon="lightbulb"
        tone={status === 'review' ? 'primary' : 'neutral'}
        message={action.text}
      />
      <Row isWrapping>
        <Chip
          variant="coach"
          icon="coach"
          label="Ask the coach"
          accessibilityLabel={`Ask the coach: ${action.question}`}
          onPress={() => askCoach(action.question)}
        />
        <Chip
          icon="book"
          label="Lesson"
          accessibilityLabel={`Lesson: ${title}`}
          onPress={() => openLesson(lesson_slug)}
        />
      </Row>
    </Card>
  );
}
