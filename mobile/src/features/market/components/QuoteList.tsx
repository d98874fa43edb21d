import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { QuoteRow } from './QuoteRow';

type QuoteListProps = { items: readonly ComponentProps<typeof QuoteRow>['item'][] };

export function QuoteList({ items }: QuoteListProps): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <QuoteRow key={item.symbol} item={item} hasDivider={index > 0} />
      ))}
    </View>
  );
}
