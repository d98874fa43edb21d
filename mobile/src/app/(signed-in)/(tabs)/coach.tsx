// SCAFFOLD(coach)
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export default function CoachTab(): ReactElement {
  return <Screen header={<PageHeader title="Coach" />}>{null}</Screen>;
}
