// SCAFFOLD(community)
import type { ReactElement } from 'react';

import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export default function CommunityTab(): ReactElement {
  return <Screen header={<PageHeader title="Community" />}>{null}</Screen>;
}
