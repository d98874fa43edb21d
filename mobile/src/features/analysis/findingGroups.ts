import type { Finding } from '@keelson/core/api/analysis';

export const FINDING_GROUPS = ['review', 'good', 'info'] as const;
export type FindingGroup = (typeof FINDING_GROUPS)[number];

export function listGroupFindings(findings: readonly Finding[], group: FindingGroup): Finding[] {
  return findings.filter(({ status }) => (status === 'unknown' ? 'info' : status) === group);
}
