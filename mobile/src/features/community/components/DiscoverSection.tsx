import type { PortfolioSummary } from '@keelson/core/api/community';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { CompactTextScale, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/theme/tokens';

import { openInvestor } from '../communityRoutes';
import { useDiscoveredPortfolios } from '../hooks/communityQueries';
import { FollowButton } from './FollowButton';
import { OverallGain } from './OverallGain';
import { SectorBar } from './SectorBar';

type DiscoverCardProps = { portfolio: PortfolioSummary };

const CARD_WIDTH = 232;

export function DiscoverSection(): ReactElement | null {
  const discoverQuery = useDiscoveredPortfolios();
  if (discoverQuery.data?.length === 0) return null;
  return (
    <Column>
      <SectionHeading
        title="Discover"
        trailing={<Text variant="caption">Public portfolios</Text>}
      />
      <QueryView
        query={discoverQuery}
        skeleton={<Skeleton width={CARD_WIDTH} height={220} radius={radii.card} />}
        isCompact
      >
        {(portfolios) => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={CARD_WIDTH + spacing.md}
            decelerationRate="fast"
            style={styles.carousel}
            contentContainerStyle={styles.cards}
          >
            {portfolios.map((portfolio) => (
              <CompactTextScale key={portfolio.id}>
                <DiscoverCard portfolio={portfolio} />
              </CompactTextScale>
            ))}
          </ScrollView>
        )}
      </QueryView>
    </Column>
  );
}

function DiscoverCard({ portfolio }: DiscoverCardProps): ReactElement {
  const { handle, follower_count, total_gain_pct, allocation } = portfolio;
  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={() => openInvestor(handle)}>
        <Row gap="md">
          <Avatar name={handle} />
          <Column flex={1} gap="none">
            <FittedText variant="bodyStrong">{`@${handle}`}</FittedText>
            <Text variant="caption">
              {follower_count
                ? formatCountWithNoun(follower_count, 'follower')
                : 'No followers yet'}
            </Text>
          </Column>
        </Row>
        <Column gap="none">
          <OverallGain gainPct={total_gain_pct} />
          <Text variant="bodySmall" color="textBody" numberOfLines={1}>
            {describeTopHoldings(portfolio)}
          </Text>
        </Column>
        <SectorBar allocation={allocation} legendItemCount={1} />
      </Touchable>
      <FollowButton investor={portfolio} size="small" />
    </Card>
  );
}

/** `VTI, VXUS, BND +4` */
function describeTopHoldings({ top_holdings, holding_count }: PortfolioSummary): string {
  const symbols = top_holdings.map(({ symbol }) => symbol).join(', ');
  const remainingCount = (holding_count ?? 0) - top_holdings.length;
  return remainingCount > 0 ? `${symbols} +${remainingCount}` : symbols;
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: CARD_WIDTH },
  summary: { flexGrow: 1, gap: spacing.md },
});
