import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import type { IllustrationName } from '@/components/Illustration';
import { EmptyView } from '@/components/StatusViews';

import { openImport, openNewHolding } from '../holdingRoutes';

type FirstHoldingCardProps = { illustration: IllustrationName; title: string; message: string };

export function FirstHoldingCard(props: FirstHoldingCardProps): ReactElement {
  return (
    <Card>
      <EmptyView {...props} isCompact />
      <Column gap="sm">
        <Button label="Add holding" icon="add" onPress={openNewHolding} />
        <Button
          label="Import from your broker"
          icon="import"
          variant="secondary"
          onPress={openImport}
        />
      </Column>
    </Card>
  );
}
