import type { TrackedFund } from '@keelson/core/api/funds';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { SampleDataBadge } from '@/features/market/components/SampleDataBadge';

type FundIdentityProps = { fund: TrackedFund; isSample: boolean };

export const FUND_AVATAR_SIZE = 52;
const MAX_LARGE_NAME_LENGTH = 20;

export function FundIdentity({
  fund: { name, manager },
  isSample,
}: FundIdentityProps): ReactElement {
  const isLarge = !useIsNarrow() && name.length <= MAX_LARGE_NAME_LENGTH;
  return (
    <Row gap="md">
      <Avatar name={name} size={FUND_AVATAR_SIZE} />
      <Column flex={1} gap="xs">
        <Text role="heading" variant={isLarge ? 'title' : 'heading'}>
          {name}
        </Text>
        <Row justify="space-between" isWrapping>
          <Text variant="bodySmall">{manager}</Text>
          {isSample && <SampleDataBadge />}
        </Row>
      </Column>
    </Row>
  );
}
