import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { colors } from '@/theme/tokens';

type UpcomingFeature = {
  title: string;
  description: string;
  icon: IconName;
  illustration: IllustrationName;
};

const UPCOMING_FEATURES: UpcomingFeature[] = [
  {
    title: 'Politicians’ portfolios',
    description: 'See what elected officials hold and trade, from their public disclosures.',
    icon: 'bank',
    illustration: 'document',
  },
  {
    title: 'Wealth management',
    description: 'Look after everything you own in one place, beyond stocks and ETFs.',
    icon: 'briefcase',
    illustration: 'chart',
  },
];

export function ComingSoonSection(): ReactElement {
  return (
    <>
      {UPCOMING_FEATURES.map((feature) => (
        <UpcomingFeatureCard key={feature.title} {...feature} />
      ))}
      <Footnote icon="people">Like everything in Keelson, with no minimum net worth.</Footnote>
    </>
  );
}

function UpcomingFeatureCard({
  title,
  description,
  icon,
  illustration,
}: UpcomingFeature): ReactElement {
  return (
    <View accessible role="button" aria-disabled>
      <Card style={styles.card}>
        <Row justify="space-between" align="flex-start">
          <Column align="flex-start">
            <IconTile icon={icon} tone="neutral" />
            <Badge icon="clock" label="Coming soon" />
          </Column>
          <View style={styles.illustration}>
            <Illustration name={illustration} width={128} />
          </View>
        </Row>
        <Column gap="xs">
          <Text variant="heading" color="textBody">
            {title}
          </Text>
          <Text variant="bodySmall">{description}</Text>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed', borderColor: colors.track, backgroundColor: colors.background },
  illustration: { opacity: 0.6 },
});
