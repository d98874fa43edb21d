import type { Valuation } from '@keelson/core/api/valuation';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardRows } from '@/components/CardRows';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

type LimitationsCardProps = Pick<Valuation, 'sector'>;
type Limitation = { icon: IconName; title: string; explanation: string };

const LIMITATIONS: Limitation[] = [
  {
    icon: 'balance',
    title: 'Debt and cash',
    explanation: 'Heavy debt makes a share worth less than this. Spare cash makes it worth more.',
  },
  {
    icon: 'history',
    title: 'Unusual years',
    explanation:
      'Growth comes from the first and last year alone, so one unusual year can sway it.',
  },
  {
    icon: 'people',
    title: 'Pay in shares',
    explanation: 'Shares given to staff cost no cash, but they shrink your part of the company.',
  },
];

const FINANCIAL_SECTOR_LIMITATION: Limitation = {
  icon: 'bank',
  title: 'How lenders work',
  explanation:
    'Loans and premiums swing the cash flow of banks and insurers, so it says little about them.',
};

export function LimitationsCard({ sector }: LimitationsCardProps): ReactElement {
  const limitations =
    sector === 'financials' ? [FINANCIAL_SECTOR_LIMITATION, ...LIMITATIONS] : LIMITATIONS;
  return (
    <Card title="What this leaves out">
      <CardRows>
        {limitations.map(({ icon, title, explanation }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={explanation}
            leading={<IconTile icon={icon} tone="warning" />}
            maxLineCount={6}
            hasDivider={index > 0}
          />
        ))}
      </CardRows>
    </Card>
  );
}
