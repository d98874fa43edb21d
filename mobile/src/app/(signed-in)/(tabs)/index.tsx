// SCAFFOLD(portfolio)
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export default function HomeTab(): ReactElement {
  return <Screen header={<PageHeader title="Home" />}>{null}</Screen>;
}
