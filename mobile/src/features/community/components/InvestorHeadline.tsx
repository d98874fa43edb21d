import type { SharedPortfolio } from '@keelson/core/api/community';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';

import { describeAudience } from '../investorText';

type InvestorHeadlineProps = { portfolio: SharedPortfolio };

export const HEADLINE_AVATAR_SIZE = 56;

export function InvestorHeadline({ portfolio }: InvestorHeadlineProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <Avatar name={portfolio.handle} size={HEADLINE_AVATAR_SIZE} />}
      <Column flex={1} gap="none">
        <FittedText role="heading" variant="title">{`@${portfolio.handle}`}</FittedText>
        <Text variant="bodySmall">{describeAudience(portfolio)}</Text>
      </Column>
    </Row>
  );
}
