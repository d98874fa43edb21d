import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';

type RecentSymbolsProps = {
  symbols: readonly string[];
  onSelect: (symbol: string) => void;
  onClear: () => void;
};

export function RecentSymbols({
  symbols,
  onSelect,
  onClear,
}: RecentSymbolsProps): ReactElement | null {
  if (symbols.length === 0) return null;
  return (
    <ChipScroller>
      <Row>
        <Icon name="history" size={18} />
      </Row>
      {symbols.map((symbol) => (
        <Chip
          key={symbol}
          label={symbol}
          accessibilityLabel={`${symbol}, recent search`}
          onPress={() => onSelect(symbol)}
        />
      ))}
      <Button
        variant="text"
        size="small"
        label="Clear"
        accessibilityLabel="Clear recent searches"
        onPress={onClear}
      />
    </ChipScroller>
  );
}
