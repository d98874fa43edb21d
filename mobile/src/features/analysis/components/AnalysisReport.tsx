import { describeExclusion } from '@keelson/core/analysis/wording';
import type { PortfolioAnalysis } from '@keelson/core/api/analysis';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { describeRiskBand } from '@keelson/core/profile/labels';
import { useState, type ReactElement } from 'react';

import { AllocationBar } from '@/components/charts/AllocationBar';
import { Disclaimer } from '@/components/Disclaimer';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { SegmentedPills } from '@/components/SegmentedPills';
import { Text } from '@/components/Text';
import { FreshnessBadge } from '@/features/market/components/FreshnessBadge';
import { colors } from '@/theme/tokens';

import { FINDING_GROUPS, listGroupFindings, type FindingGroup } from '../findingGroups';
import { FindingCard } from './FindingCard';

const GROUP_LABELS: Record<FindingGroup, string> = {
  review: 'To review',
  good: 'Passed',
  info: 'Good to know',
};

type AnalysisReportProps = { analysis: PortfolioAnalysis; hasRefreshFailed: boolean };

export function AnalysisReport({ analysis, hasRefreshFailed }: AnalysisReportProps): ReactElement {
  const { findings, risk_band, unpriced_symbols, freshness } = analysis;
  const [selectedGroup, setSelectedGroup] = useState<FindingGroup>('review');
  const groups = FINDING_GROUPS.filter(
    (candidate) => listGroupFindings(findings, candidate).length > 0,
  );
  const group = groups.includes(selectedGroup) ? selectedGroup : (groups[0] ?? 'info');
  const reviewFindings = listGroupFindings(findings, 'review');
  const passedFindings = listGroupFindings(findings, 'good');
  const checks = [...passedFindings, ...reviewFindings];
  const summary = `${passedFindings.length} of ${checks.length} checks passed for ${describeRiskBand(risk_band)}.`;

  return (
    <>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="label">Your portfolio</Text>
          <FreshnessBadge freshness={freshness} hasRefreshFailed={hasRefreshFailed} />
        </Row>
        <Text variant="title" role="heading">
          {reviewFindings.length > 0
            ? `${formatCountWithNoun(reviewFindings.length, 'thing')} to review`
            : 'In good shape'}
        </Text>
        <Text variant="bodySmall">{summary}</Text>
      </Column>
      <AllocationBar
        summary={summary}
        segments={checks.map(({ status }) => ({
          value: 1,
          color: status === 'good' ? colors.gain : colors.warning,
        }))}
      />
      {unpriced_symbols.length > 0 && (
        <Notice tone="warning" message={describeExclusion(unpriced_symbols, 'no price yet')} />
      )}
      <SegmentedPills
        label="Findings"
        options={groups.map((value) => ({ value, label: GROUP_LABELS[value] }))}
        value={group}
        onChange={setSelectedGroup}
      />
      {listGroupFindings(findings, group).map((finding) => (
        <FindingCard key={finding.id} finding={finding} />
      ))}
      <Footnote>
        Risk figures show how what you own today would have done in the past, with dividends.
      </Footnote>
      <Disclaimer />
    </>
  );
}
