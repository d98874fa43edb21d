import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { FittedText } from './FittedText';
import { Column, Row } from './Flex';
import { Text } from './Text';

type PageHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** IconButtons. */
  actions?: ReactNode;
  /** Pinned under the title, such as SegmentedPills or a SearchField. */
  children?: ReactNode;
};

/** The header of a tab. */
export function PageHeader({ title, subtitle, actions, children }: PageHeaderProps): ReactElement {
  return (
    <Column style={styles.header}>
      <Row>
        <Column flex={1} gap="none">
          <FittedText role="heading" variant="title">
            {title}
          </FittedText>
          {subtitle ? (
            <Text
              variant="bodySmall"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
