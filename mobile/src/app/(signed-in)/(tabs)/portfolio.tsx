// SCAFFOLD(portfolio)
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export default function PortfolioTab(): ReactElement {
  return <Screen header={<PageHeader title="Portfolio" />}>{null}</Screen>;
}
