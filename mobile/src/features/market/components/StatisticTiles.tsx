import type { TickerStatistics } from '@keelson/core/api/ticker';
import { formatAbbreviatedUsd, formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import type { ReactElement } from 'react';

import { LabeledValue } from '@/components/LabeledValue';
import { TileGrid } from '@/components/TileGrid';
import { getChangeColor } from '@/theme/tones';

type StatisticTilesProps = { symbol: string; statistics: TickerStatistics };

/** A figure that is unknown gets no tile. */
export function StatisticTiles({ symbol, statistics }: StatisticTilesProps): ReactElement {
  const { market_cap, dividend_yield_pct, year_return_pct, max_drawdown_pct } = statistics;
  const etf = findCatalogEtf(symbol);
  return (
    <TileGrid columnCount={2}>
      {market_cap !== null && (
        <LabeledValue
          label="Market cap"
          term="Market cap"
          value={formatAbbreviatedUsd(market_cap)}
          caption="All its shares"
        />
      )}
      {etf && (
        <LabeledValue
          label="Yearly fee"
          term="Expense ratio"
          value={`About ${formatPct(etf.expenseRatioPct, 2)}`}
          caption="Of what you hold"
        />
      )}
      {dividend_yield_pct !== null && (
        <LabeledValue
          label="Dividend yield"
          term="Dividend yield"
          value={dividend_yield_pct === 0 ? 'None' : formatPct(dividend_yield_pct, 2)}
          caption="In the past year"
        />
      )}
      {year_return_pct !== null && (
        <LabeledValue
          label="1-yr return"
          term="Total return"
          value={formatSignedPct(year_return_pct)}
          valueColor={getChangeColor(year_return_pct)}
          caption="With dividends"
        />
      )}
      {max_drawdown_pct !== null && (
        <LabeledValue
          label="Worst fall"
          term="Maximum drawdown"
          value={formatPct(max_drawdown_pct)}
          caption="In the past year"
        />
      )}
    </TileGrid>
  );
}
