import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Divider } from '@/components/Divider';
import { Footnote } from '@/components/Footnote';
import { EmptyView } from '@/components/StatusViews';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const SOURCES = [
  { name: 'Fidelity', steps: 'On the website, open Positions and download them.' },
  { name: 'Schwab', steps: 'On the website, open Positions and export them.' },
  {
    name: 'Vanguard',
    steps: 'Download your accounts as a CSV file. It has no costs, so add those afterwards.',
  },
  { name: 'E*TRADE', steps: 'On the website, open Portfolios and download your positions.' },
  {
    name: 'Another broker or a spreadsheet',
    steps:
      'Any CSV file with a ticker and a quantity works. Average cost, currency and note are optional. If we don’t recognize a column, you choose it.',
  },
];

export function ImportIntroduction(): ReactElement {
  return (
    <>
      <EmptyView
        illustration="document"
        title="Add everything at once"
        message="Choose a CSV file of your positions. You’ll review each row before anything is saved."
        isCompact
      />
      <Text variant="label">Where to get the file</Text>
      <Card style={styles.sources}>
        {SOURCES.map(({ name, steps }, index) => (
          <View key={name}>
            {index > 0 && <Divider />}
            <Disclosure title={name}>
              <Text variant="bodySmall">{steps}</Text>
            </Disclosure>
          </View>
        ))}
      </Card>
      <Footnote icon="shield">We don’t keep the file or your account numbers.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { gap: 0, paddingVertical: spacing.xs },
});
