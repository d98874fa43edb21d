import type { AnswerAuthor, Source } from '@keelson/core/api/coach';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { formatExactTime, formatRecentTime, isTimestamp } from '@/formatting/timeText';
import { colors, sizes, spacing } from '@/theme/tokens';

import { openAnswerLink } from '../openAnswerLink';

type AnswerSourcesProps = { sources: Source[]; author: AnswerAuthor };
type SourceRowProps = { source: Source };

const AUTHOR_TEXTS: Record<AnswerAuthor, { label: string; explanation: string }> = {
  built_in: {
    label: 'Built-in coach',
    explanation: 'Written by Keelson’s built-in coach, not by an AI model.',
  },
  language_model: {
    label: 'AI model',
    explanation:
      'Worded by an AI model. Prices and your own figures were checked against Keelson’s.',
  },
  both: {
    label: 'AI model and built-in coach',
    explanation:
      'An AI model began this answer. The built-in coach took over where it could not be checked.',
  },
};

/** Says who wrote an answer and what it rests on. */
export function AnswerSources({ sources, author }: AnswerSourcesProps): ReactElement {
  const { label, explanation } = AUTHOR_TEXTS[author];
  const isNarrow = useIsNarrow();
  // A timed source with an address is a headline; one without is a price.
  const priceTime = sources.find(({ as_of, url }) => !url && as_of && isTimestamp(as_of))?.as_of;
  const title = [
    sources.length > 0 && formatCountWithNoun(sources.length, 'source'),
    priceTime && !isNarrow && `as of ${formatRecentTime(priceTime)}`,
    label,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Disclosure variant="caption" icon="sources" title={title}>
      <View style={styles.list}>
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
        <Text variant="caption" style={styles.text}>
          {explanation}
        </Text>
      </View>
    </Disclosure>
  );
}

function SourceRow({ source }: SourceRowProps): ReactElement {
  const { title, as_of, url } = source;
  const text = (
    <View style={styles.text}>
      <Text variant="caption" color={url ? 'primary' : 'textBody'}>
        {title}
      </Text>
      {as_of !== null && <Text variant="caption">{formatExactTime(as_of)}</Text>}
    </View>
  );
  if (!url) return text;
  return (
    <Touchable role="link" style={styles.link} onPress={() => openAnswerLink(url, [source])}>
      {text}
      <Icon
        name={url.startsWith('/') ? 'chevronRight' : 'externalLink'}
        color="primary"
        size={14}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: {
    marginLeft: 7,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.track,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
