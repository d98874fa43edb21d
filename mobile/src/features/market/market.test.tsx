import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { createQuote } from '../../../../test/support/marketFixtures';
import { failEndpoint, getRequests, stubEndpoint } from '../../../jest/fakeApi';
import { router } from '../../../jest/fakeRouter';
import { renderScreen, setOnline } from '../../../jest/renderScreen';
import { IndexTilesSection } from './components/IndexTilesSection';
import { getFreshnessLabel } from './quoteFreshness';
import { MarketsScreen } from './screens/MarketsScreen';
import { ResearchScreen } from './screens/ResearchScreen';
import { TickerScreen } from './screens/TickerScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const STATUS = {
  is_open: true,
  current_date: '2027-01-08',
  trading_date: '2027-01-08',
  next_open_at: '2027-01-11T14:30:00.000Z',
  next_close_at: '2027-01-08T21:00:00.000Z',
  holiday_name: null,
  is_sample_data: false,
};
const QUOTE = createQuote(120, 100);
const APPLE = {
  symbol: 'AAPL',
  name: 'Apple Inc.',
  short_name: 'Apple',
  type: 'stock',
  logo_url: null,
};
const STATISTICS = {
  market_cap: null,
  year_range: { low: 90, high: 130 },
  dividend_yield_pct: 0.5,
  year_return_pct: null,
  max_drawdown_pct: null,
};
const TICKER = {
  ...APPLE,
  sector: 'technology',
  exchange: 'XNAS',
  is_active: true,
  quote: QUOTE,
  statistics: STATISTICS,
  financials: [],
};
const INDEX = { symbol: 'SPY', label: 'S&P 500', quote: createQuote(101, 100), sparkline: [] };
const OVERVIEW = {
  freshness: QUOTE,
  indexes: [INDEX],
  assets: [],
  sectors: {
    '1D': [{ sector: 'energy', change_pct: 1.9 }],
    '1W': [{ sector: 'energy', change_pct: -4 }],
    '1M': [],
  },
  gainers: [],
  losers: [],
  yields: null,
  inflation: [],
  distance_from_high: null,
  move_size: null,
};

const typeSearch = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search name or ticker'), text);
const renderTicker = () => renderScreen(<TickerScreen />, { params: { symbol: 'AAPL' } });

beforeEach(() => {
  stubEndpoint('GET /market/status', STATUS);
  stubEndpoint('GET /market/overview', OVERVIEW);
  stubEndpoint('GET /watch', []);
  stubEndpoint('GET /search', [APPLE]);
  stubEndpoint('GET /tickers/AAPL', TICKER);
});

describe('Research', () => {
  test('quick typing sends one search', async () => {
    renderScreen(<ResearchScreen />);
    ['a', 'ap', 'app'].forEach(typeSearch);
    await screen.findByText('Apple Inc.');

    expect(getRequests('GET /search')).toMatchObject([{ params: { q: 'app' } }]);
  });

  test('a result opens its ticker', async () => {
    renderScreen(<ResearchScreen />);

    typeSearch('app');
    fireEvent.press(await screen.findByText('Apple Inc.'));

    expect(router.push).toHaveBeenCalledWith('/tickers/AAPL');
  });

  test('an opened result becomes a recent search', async () => {
    renderScreen(<ResearchScreen />);

    typeSearch('app');
    fireEvent.press(await screen.findByText('Apple Inc.'));
    typeSearch('');

    expect(await screen.findByLabelText('AAPL, recent search')).toBeOnTheScreen();
  });

  test('no results show "No match"', async () => {
    stubEndpoint('GET /search', []);
    renderScreen(<ResearchScreen />);
    typeSearch('zzz');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  test('a failed search offers Retry instead of "No match"', async () => {
    failEndpoint('GET /search');
    renderScreen(<ResearchScreen />);
    typeSearch('zzz');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('No match')).toBeNull();
  });

  test('the heat map switches period', async () => {
    renderScreen(<ResearchScreen />);
    fireEvent.press(await screen.findByText('1W'));

    expect(screen.getByLabelText('Energy, −4.0%')).toBeOnTheScreen();
  });
});

describe('Ticker detail', () => {
  test("shows the price and the day's change", async () => {
    renderTicker();

    expect(await screen.findByText('+$20.00 (20.00%) today')).toBeOnTheScreen();
    expect(screen.getByTestId('ticker-price')).toHaveTextContent('$120.00');
  });

  test('keeps the price offline, with its time', async () => {
    renderTicker();
    await screen.findByText('Market open');
    await act(async () => setOnline(false));

    expect(screen.getByText(/^As of /)).toBeOnTheScreen();
    expect(screen.getByTestId('ticker-price')).toHaveTextContent('$120.00');
  });

  test.each([
    ['Ask the coach', '/chat/new?question=Tell%20me%20about%20%24AAPL'],
    ['Add holding', '/holding-editor?symbol=AAPL'],
  ])('"%s" opens %s', async (label, expectedRoute) => {
    renderTicker();
    fireEvent.press(await screen.findByText(label));

    expect(router.push).toHaveBeenCalledWith(expectedRoute);
  });

  test('the star goes back when the save fails', async () => {
    stubEndpoint('POST /watch', { code: 'watchlist_full', message: 'The watchlist is full' }, 409);
    renderTicker();
    fireEvent.press(await screen.findByLabelText('Add AAPL to watchlist'));
    await screen.findByText('The watchlist is full');

    expect(await screen.findByLabelText('Add AAPL to watchlist')).toBeOnTheScreen();
  });

  test('a headline opens its article', async () => {
    const headline = {
      id: '1',
      title: 'New phone',
      publisher: 'Example',
      published_at: QUOTE.as_of,
      url: 'https://news.example/1',
    };
    stubEndpoint('GET /tickers/AAPL/headlines', [headline]);
    renderTicker();
    fireEvent.press(await screen.findByText('New phone'));

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(headline.url));
  });

  test('a delisted stock cannot be added', async () => {
    stubEndpoint('GET /tickers/AAPL', { ...TICKER, is_active: false });
    renderTicker();

    expect(await screen.findByRole('button', { name: 'Add holding' })).toBeDisabled();
  });
});

test('Markets sums up the day in one sentence', async () => {
  renderScreen(<MarketsScreen />);

  expect(await screen.findByText('Stocks are up today, led by energy')).toBeOnTheScreen();
});

test('Markets names the figures that are missing', async () => {
  renderScreen(<MarketsScreen />);

  expect(await screen.findByText('Treasury yields are not available right now.')).toBeOnTheScreen();
});

test('an index tile names and opens its fund', async () => {
  stubEndpoint('GET /market/indexes', [INDEX]);
  renderScreen(<IndexTilesSection />);
  fireEvent.press(await screen.findByLabelText('S&P 500, +1.00%, via SPY'));

  expect(router.push).toHaveBeenCalledWith('/tickers/SPY');
});

test.each([
  [/^Market open$/, {}, {}],
  [/^Closed$/, {}, { is_open: false }],
  [/^Delayed/, { feed: 'delayed' }, {}],
  [/^End-of-day/, { feed: 'end_of_day' }, {}],
  [/^Sample data$/, {}, { is_sample_data: true }],
  [/^As of /, { is_stale: true }, { is_sample_data: true }],
])(
  'the freshness badge matches %s for a quote with %j and a status with %j',
  (expectedLabel, quote, status) => {
    expect(getFreshnessLabel({ ...QUOTE, ...quote }, { ...STATUS, ...status }, true).label).toMatch(
      expectedLabel,
    );
  },
);
