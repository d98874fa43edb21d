import type { PriceFreshness } from '@keelson/core/api/market';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/theme/tokens';

import { formatRecentInstant } from '../priceAge';
import { openTicker } from '../openTicker';

type MarketCardFrameProps = {
  title: ReactNode;
  freshness?: PriceFreshness | null;
  /** The footer opens this ticker, or Markets when it is null. Leave it out for no footer. */
  linkedSymbol?: string | null;
  children: ReactNode;
};

/** An answer keeps its figures for good, so the badge gives their time and never a live status. */
export function MarketCardFrame({
  title,
  freshness,
  linkedSymbol,
  children,
}: MarketCardFrameProps): ReactElement {
  return (
    <Card
      title={title}
      trailing={
        freshness && <Badge label={`As of ${formatRecentInstant(freshness.as_of)}`} hasDot />
      }
      hasCoachEdge
    >
      {children}
      {linkedSymbol !== undefined && (
        <Touchable
          style={styles.link}
          onPress={() => (linkedSymbol ? openTicker(linkedSymbol) : router.push('/markets'))}
        >
          <Text
            variant="bodySmall"
            weight="semibold"
            color="primary"
          >{`Open ${linkedSymbol ?? 'Markets'}`}</Text>
          <Icon name="chevronRight" color="primary" size={18} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
