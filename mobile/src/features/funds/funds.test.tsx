import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { stubEndpoint } from '../../../jest/fakeApi';
import { router } from '../../../jest/fakeRouter';
import { renderScreen } from '../../../jest/renderScreen';
import { FundHoldersSection } from './components/FundHoldersSection';
import { FundsSection } from './components/FundsSection';
import { FundScreen } from './screens/FundScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const FUND = { id: 'f1', name: 'Example Capital', manager: 'Ada Example', cik: '1' };
const APPLE = {
  name: 'Apple',
  cusip: 'A',
  symbol: 'AAPL',
  value_usd: 3e9,
  shares: 1e7,
  weight_pct: 75,
  change: 'reduced',
  share_change_pct: -15,
  traded_value_usd: -5e8,
};
const UNMAPPED = {
  ...APPLE,
  name: 'Harbor Lane',
  cusip: 'B',
  symbol: null,
  weight_pct: 25,
  change: 'new',
  share_change_pct: null,
};
const REPORT = {
  period: '2026-09-30',
  filed_on: '2026-11-14',
  filing_url: 'https://filings.example/1',
  total_value_usd: 4e9,
  position_count: 2,
  change_counts: { new: 1, added: 0, reduced: 1, sold: 0, same: 0 },
};
const PAGE = {
  fund: FUND,
  period: REPORT.period,
  periods: [REPORT.period, '2026-06-30'],
  report: REPORT,
  positions: [APPLE, UNMAPPED],
  common_symbols: ['AAPL'],
  next_page: null,
};

describe('fund detail', () => {
  const stubPage = (overrides) =>
    stubEndpoint('GET /funds/f1/positions', { ...PAGE, ...overrides });

  async function renderFund() {
    stubPage();
    renderScreen(<FundScreen />, { params: { fundId: 'f1' } });
    await screen.findByText('Reduced 15%');
  }

  test('a position that the user owns is marked', async () => {
    await renderFund();

    expect(screen.getByText('You hold · Apple')).toBeOnTheScreen();
  });

  test('a position opens its ticker', async () => {
    await renderFund();

    fireEvent.press(screen.getByText('Reduced 15%'));

    expect(router.push).toHaveBeenCalledWith('/tickers/AAPL');
  });

  test('an unmapped issuer has no link', async () => {
    await renderFund();

    fireEvent.press(screen.getByText('25% · No ticker found'));

    expect(router.push).not.toHaveBeenCalled();
  });

  test('a filter lists only its positions', async () => {
    await renderFund();
    stubPage({ positions: [UNMAPPED] });

    fireEvent.press(screen.getByText('New 1'));

    expect(await screen.findByText('25% · No ticker found')).toBeOnTheScreen();
    expect(screen.queryByText('Reduced 15%')).toBeNull();
  });

  test('the first imported quarter says why it shows no changes', async () => {
    await renderFund();
    stubPage({ report: { ...REPORT, change_counts: null } });

    fireEvent.press(screen.getByLabelText('Q3 2026, choose a quarter'));
    fireEvent.press(await screen.findByText('Q2 2026'));

    expect(await screen.findByText(/no filing for the quarter before/)).toBeOnTheScreen();
  });

  test('the filing opens in the browser', async () => {
    await renderFund();

    fireEvent.press(screen.getByText('View filing'));

    expect(openBrowserAsync).toHaveBeenCalledWith(REPORT.filing_url);
  });

  test('a deactivated fund is reported as not found', async () => {
    renderScreen(<FundScreen />, { params: { fundId: 'deactivated' } });

    expect(await screen.findByText('Fund not found')).toBeOnTheScreen();
  });
});

describe('fund list', () => {
  async function enterSearchText(text) {
    stubEndpoint('GET /funds', [
      { ...FUND, report: REPORT, top_positions: [APPLE] },
      { id: 'f2', name: 'Other Partners', manager: null, report: null, top_positions: [] },
    ]);
    renderScreen(<FundsSection />);
    fireEvent.changeText(await screen.findByPlaceholderText('Search fund or manager'), text);
  }

  test.each(['capital', 'ADA ', 'aapl'])(
    'the search "%s" keeps only the matching fund',
    async (text) => {
      await enterSearchText(text);

      expect(screen.getByText('Example Capital')).toBeOnTheScreen();
      expect(screen.queryByText('Other Partners')).toBeNull();
    },
  );

  test('a search without results says so', async () => {
    await enterSearchText('nobody');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });
});

test('holders beyond the first four appear on request', async () => {
  const holders = [1, 2, 3, 4, 5].map((number) => ({
    fund: { ...FUND, id: `f${number}`, name: `Fund ${number}` },
    period: REPORT.period,
    position: APPLE,
  }));
  stubEndpoint('GET /tickers/AAPL/holders', { holders, fund_count: 26 });
  renderScreen(<FundHoldersSection symbol="AAPL" />);

  fireEvent.press(await screen.findByText('Show all 5 funds'));

  expect(screen.getByText('Fund 5')).toBeOnTheScreen();
});
