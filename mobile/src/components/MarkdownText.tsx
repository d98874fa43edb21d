import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MarkdownDisplay, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { colors, radii, spacing } from '@/theme/tokens';
import { fontFamilies, textVariants } from '@/theme/typography';

import { Text } from './Text';

type MarkdownTextProps = {
  children: string;
  /** Without it, a link shows as plain text. The app never opens a link's address by itself. */
  onLinkPress?: (url: string) => void;
};

// An image would load from its address on render. HTML stays text, which is markdown-it's default.
const markdownParser = MarkdownIt({ typographer: true }).disable([
  'image',
  'code',
  'lheading',
  'replacements',
]);

export function MarkdownText({ children, onLinkPress }: MarkdownTextProps): ReactElement {
  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={createRenderRules(onLinkPress)}
      style={styles}
    >
      {children}
    </MarkdownDisplay>
  );
}

function createRenderRules(onLinkPress: MarkdownTextProps['onLinkPress']): RenderRules {
  return {
    textgroup: (node, children) => <Text key={node.key}>{children}</Text>,
    text: (node, _children, parents, _styles, inheritedStyle) => {
      const isLink = onLinkPress && parents.some((parent) => parent.type === 'link');
      return (
        <Text key={node.key} style={[inheritedStyle, isLink && styles.activeLink]}>
          {node.content}
        </Text>
      );
    },
    link: (node, children) => (
      <Text
        key={node.key}
        role={onLinkPress && 'link'}
        onPress={onLinkPress && (() => onLinkPress(node.attributes.href))}
      >
        {children}
      </Text>
    ),
  };
}

const BLOCK_GAP = 10;
const headingBlock = { color: colors.text, marginTop: 6, marginBottom: 6 };
const majorHeading = { ...textVariants.heading, ...headingBlock };
const minorHeading = { ...textVariants.subheading, ...headingBlock };
const listMarker = { minWidth: 14, marginLeft: 2, marginRight: 6, color: colors.textSecondary };
const code = { borderWidth: 0, color: colors.text, backgroundColor: colors.surfaceRaised };

// The keys, except activeLink, are the library's node types.
const styles = StyleSheet.create({
  body: { ...textVariants.body, color: colors.textBody, marginBottom: -BLOCK_GAP },
  paragraph: { marginTop: 0, marginBottom: BLOCK_GAP },
  heading1: majorHeading,
  heading2: majorHeading,
  heading3: minorHeading,
  heading4: minorHeading,
  heading5: minorHeading,
  heading6: minorHeading,
  strong: { fontFamily: fontFamilies.semibold, fontWeight: 'normal', color: colors.text },
  link: { textDecorationLine: 'none' },
  activeLink: { color: colors.primary, textDecorationLine: 'underline' },
  bullet_list: { gap: spacing.xs, marginBottom: BLOCK_GAP },
  ordered_list: { gap: spacing.xs, marginBottom: BLOCK_GAP },
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
  blockquote: {
    marginLeft: 0,
    marginBottom: BLOCK_GAP,
    paddingTop: BLOCK_GAP,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  code_inline: { ...code, padding: 0 },
  fence: { ...code, marginBottom: BLOCK_GAP, borderRadius: radii.tile },
  hr: { marginBottom: BLOCK_GAP, backgroundColor: colors.border },
  table: { marginBottom: BLOCK_GAP, borderWidth: 0 },
  th: { fontFamily: fontFamilies.semibold, color: colors.text },
  tr: { borderColor: colors.border },
});
