import type { TrackedFund } from '@keelson/core/api/funds';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';

type FundIdentityProps = { fund: TrackedFund; isSample: boolean };

export const FUND_AVATAR_SIZE = 52;

export function FundIdentity({ fund, isSample }: FundIdentityProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={fund.name} size={FUND_AVATAR_SIZE} />
      <Column flex={1} gap="none">
        <Text role="heading" variant="heading">
          {fund.name}
        </Text>
        <Row isWrapping>
          {fund.manager !== null && (
            <Text variant="bodySmall" color="textSecondary">
              {fund.manager}
            </Text>
          )}
          {isSample && <Badge label="Sample data" />}
        </Row>
      </Column>
    </Row>
  );
}
