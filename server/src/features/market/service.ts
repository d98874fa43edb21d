import { DAY_MS } from '@keelson/core/math/timeUnits';

import type { Providers, Runtime } from '../../dependencies';
import { deleteDocumentsBefore } from './cache/documentStore';
import { createInstrumentReader, type InstrumentReader } from './instruments/instrumentReader';
import { createMarketClock } from './marketClock';
import type { MarketReader } from './marketReader';
import { createEconomyReader } from './overview/economyReader';
import { createMoverReader } from './overview/moverReader';
import { createOverviewReader, type OverviewReader } from './overview/overviewReader';
import { createChartReader } from './prices/chartReader';
import { createCorporateActions } from './prices/corporateActions';
import { createHistoryReader } from './prices/historyReader';
import { createQuoteReader } from './prices/quoteReader';
import { createTickerReader, type TickerReader } from './tickerReader';
import { createWatchlistService, type WatchlistService } from './watchlist/watchlistService';

export type { MarketReader };

const DOCUMENT_RETENTION_MS = 90 * DAY_MS;

export type MarketService = MarketReader &
  InstrumentReader &
  OverviewReader &
  TickerReader &
  WatchlistService & { deleteUnusedDocuments: () => Promise<void> };

export function createMarketService(
  dependencies: Runtime & Pick<Providers, 'marketData'>,
): MarketService {
  const { clock, database } = dependencies;
  const context = { ...dependencies, upstreamHealth: { slowUntilMs: 0 } };
  const marketClock = createMarketClock(context);
  const corporateActions = createCorporateActions(context, marketClock);
  const quotes = createQuoteReader(context, marketClock, corporateActions);
  const histories = createHistoryReader(context, marketClock, corporateActions, quotes);
  const instruments = createInstrumentReader(context, marketClock, quotes);
  const economy = createEconomyReader(context);
  const readers = {
    ...marketClock,
    ...corporateActions,
    ...quotes,
    ...histories,
    ...instruments,
    ...economy,
  };

  const charts = createChartReader(context, marketClock, readers);
  const movers = createMoverReader(context, readers);
  const tickers = createTickerReader(readers);
  return {
    ...readers,
    ...charts,
    ...tickers,
    ...createOverviewReader({ ...readers, ...charts, ...movers }),
    ...createWatchlistService(dependencies, { ...quotes, ...charts, ...tickers }),
    deleteUnusedDocuments: () =>
      deleteDocumentsBefore(
        database.system,
        new Date(clock.now().getTime() - DOCUMENT_RETENTION_MS),
      ),
  };
}
