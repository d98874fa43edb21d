// SCAFFOLD(market)
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export default function ResearchTab(): ReactElement {
  return <Screen header={<PageHeader title="Research" />}>{null}</Screen>;
}
