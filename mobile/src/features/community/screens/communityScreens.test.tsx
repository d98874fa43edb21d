import { summarizePortfolio } from '@keelson/core/community/portfolioSummary';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createInvestor,
  createSharedPortfolio,
  stubFollowList,
} from '../../../../jest/communityFixtures';
import { failEndpoint, getRequests, hangEndpoint, stubEndpoint } from '../../../../jest/fakeApi';
import { onScreenRemoved, router } from '../../../../jest/fakeRouter';
import { createPricedHolding, stubPortfolio } from '../../../../jest/portfolioFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { refreshCommunity } from '../hooks/communityQueries';
import { CommunityScreen } from './CommunityScreen';
import { FollowRequestsScreen } from './FollowRequestsScreen';
import { ReportScreen } from './ReportScreen';
import { SharedPortfolioScreen } from './SharedPortfolioScreen';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const params = { handle: 'ruth', user_id: 'ruth-id' };

beforeEach(() => {
  stubFollowList('GET /follows', {});
  stubFollowList('GET /followers', {});
  stubEndpoint('GET /discover', []);
  stubEndpoint('GET /users/ruth/portfolio', createSharedPortfolio());
});

describe('Community', () => {
  test('a followed card shows its gain and weights', async () => {
    stubFollowList('GET /follows', { accepted: [summarizePortfolio(createSharedPortfolio())] });
    renderScreen(<CommunityScreen />);

    expect(await screen.findByText('+12%')).toBeOnTheScreen();
    expect(screen.getByText('66.7%')).toBeOnTheScreen();
  });

  test('a followed card opens the portfolio', async () => {
    stubFollowList('GET /follows', { accepted: [summarizePortfolio(createSharedPortfolio())] });
    renderScreen(<CommunityScreen />);

    fireEvent.press(await screen.findByText('+12%'));

    expect(router.push).toHaveBeenCalledWith('/users/ruth');
  });

  test('a failed search offers Retry, not "No match"', async () => {
    failEndpoint('GET /users');
    renderScreen(<CommunityScreen />);

    fireEvent.changeText(screen.getByLabelText('Search by handle'), '@Ruth');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('No match')).toBeNull();
  });

  test('the upcoming features are disabled cards', () => {
    renderScreen(<CommunityScreen />, { params: { section: 'coming-soon' } });

    expect(screen.getByRole('button', { name: /Politicians/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Wealth management/ })).toBeDisabled();
  });
});

test.each([
  ['received', 'Accept @ruth', 'PUT /followers/ruth-id', 'No requests waiting'],
  ['received', 'Decline @ruth', 'DELETE /followers/ruth-id', 'No requests waiting'],
  ['sent', 'Cancel request to @ruth', 'DELETE /follows/ruth-id', 'No sent requests'],
])('a %s request leaves its list after "%s"', async (list, buttonName, endpoint, emptyTitle) => {
  const listEndpoint = list === 'sent' ? 'GET /follows' : 'GET /followers';
  stubFollowList(listEndpoint, { pending: [createInvestor({ follow_status: 'pending' })] });
  stubEndpoint(endpoint, () => stubFollowList(listEndpoint, {}));
  renderScreen(<FollowRequestsScreen />, { params: { list } });

  await pressButton(buttonName);

  expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
});

describe('a shared portfolio', () => {
  test.each([
    ['private', 'none', 'This portfolio is private'],
    ['shared', 'none', 'For approved followers'],
    ['shared', 'pending', 'Waiting for approval'],
  ])('that is %s, with follow status %s, says "%s"', async (visibility, follow_status, title) => {
    stubEndpoint(
      'GET /users/ruth/portfolio',
      createSharedPortfolio({ visibility, follow_status, holdings: null }),
    );
    renderScreen(<SharedPortfolioScreen />, { params });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('filters to the holdings in common', async () => {
    stubPortfolio([createPricedHolding({ symbol: 'AAPL', weight_pct: 100 })]);
    renderScreen(<SharedPortfolioScreen />, { params });

    fireEvent.press(await screen.findByText('In common 1'));

    expect(screen.getByText('You hold 100.0%')).toBeOnTheScreen();
    expect(screen.queryByText('MSFT')).toBeNull();
  });

  test.each([403, 404])('and its card are evicted by status %i', async (status) => {
    stubFollowList('GET /follows', { accepted: [summarizePortfolio(createSharedPortfolio())] });
    renderScreen(
      <>
        <CommunityScreen />
        <SharedPortfolioScreen />
      </>,
      { params },
    );
    await waitFor(() => expect(screen.getAllByText('MSFT')).toHaveLength(2));
    stubEndpoint('GET /users/ruth/portfolio', { code: 'refused', message: 'Refused' }, status);
    hangEndpoint('GET /follows');

    act(() => void refreshCommunity());

    await screen.findByText('We can’t find this investor');
    expect(screen.queryByText('MSFT')).toBeNull();
  });

  test('that needed approval asks before it is unfollowed', async () => {
    stubEndpoint('DELETE /follows/ruth-id');
    renderScreen(<SharedPortfolioScreen />, { params });

    await pressButton('Unfollow @ruth');

    expect(await screen.findByText('Unfollow @ruth?')).toBeOnTheScreen();
    expect(getRequests('DELETE /follows/ruth-id')).toEqual([]);
  });
});

describe('a report', () => {
  test('needs a reason', async () => {
    renderScreen(<ReportScreen />, { params });

    await pressButton('Send report');

    expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
  });

  test('that fails keeps the form open with its text', async () => {
    failEndpoint('POST /reports');
    renderScreen(<ReportScreen />, { params });
    fireEvent.press(screen.getByText('Harassment'));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Keeps asking');

    await pressButton('Send report');

    await screen.findByText('Something went wrong on our side');
    expect(screen.getByDisplayValue('Keeps asking')).toBeOnTheScreen();
    expect(onScreenRemoved).not.toHaveBeenCalled();
  });
});
