import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DisclosureProps = {
  title: string;
  icon?: IconName;
  /** `row` spans its parent. `caption` is small print, such as an answer's sources. */
  variant?: 'row' | 'caption';
  children: ReactNode;
};

/** A title that expands and collapses its children. */
export function Disclosure({
  title,
  icon,
  variant = 'row',
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isRow = variant === 'row';
  const iconSize = isRow ? 20 : 16;

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={[styles.header, { gap: isRow ? spacing.sm : spacing.xs }]}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {icon && <Icon name={icon} size={iconSize} />}
        <Text
          variant={isRow ? 'bodyStrong' : 'caption'}
          style={isRow ? styles.rowTitle : styles.captionTitle}
        >
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={iconSize} />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  rowTitle: { flex: 1 },
  captionTitle: { flexShrink: 1 },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
