import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session/sessionStore';

import { disconnectEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { TEST_SESSION } from '../../../../jest/fakeServices';
import { renderScreen } from '../../../../jest/renderScreen';
import { OnboardingScreen } from './OnboardingScreen';

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function advanceToGoals() {
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Alex Rivera ');
  await screen.findByDisplayValue(/^alex/);
  await pressButton('Continue');
  await screen.findByText('2 of 3');
}

async function advanceToRisk() {
  await advanceToGoals();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Retirement' }));
  await pressButton('Continue');
  await screen.findByText('3 of 3');
}

function answerQuestions(scores: number[]) {
  scores.forEach((score) => fireEvent.press(screen.getAllByRole('radio')[score - 1]));
}

async function finishOnboarding() {
  await advanceToRisk();
  answerQuestions([1, 2, 3, 4, 5]);
  await pressButton('Finish');
}

beforeEach(() => {
  useSessionStore.setState({ session: { ...TEST_SESSION, isOnboarded: false } });
  stubEndpoint('GET /profile/handle-suggestion', { handle: 'alex_rivera' });
  stubEndpoint('GET /profile/handle-availability', { is_available: true });
  stubEndpoint('PUT /profile', {});
  renderScreen(<OnboardingScreen />);
});

test.each([
  ['A', 'Your name needs at least 2 characters'],
  ['A'.repeat(31), 'Your name can have up to 30 characters'],
])('the name %s is refused', async (name, expectedMessage) => {
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await pressButton('Continue');
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a corrected name is accepted', async () => {
  await pressButton('Continue');
  await screen.findByText('Your name needs at least 2 characters');
  await advanceToGoals();
  expect(screen.getByText('What are you investing for?')).toBeVisible();
});

test('a malformed handle is refused', async () => {
  fireEvent.changeText(screen.getByLabelText('Handle'), 'a!');
  await pressButton('Continue');
  expect(await screen.findByText(/^Use 3 to 20 lowercase/)).toBeVisible();
});

test('a taken handle blocks the first step', async () => {
  stubEndpoint('GET /profile/handle-availability', { is_available: false });
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Maya');
  fireEvent.changeText(screen.getByLabelText('Handle'), 'maya');
  await screen.findByText('That handle isn’t available');
  await pressButton('Continue');
  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('at least one goal is required', async () => {
  await advanceToGoals();
  await pressButton('Continue');
  expect(await screen.findByText('Pick at least one goal')).toBeVisible();
});

test('Back keeps what was entered', async () => {
  await advanceToRisk();
  await pressButton('Back');
  expect(screen.getByRole('checkbox', { name: 'Retirement' })).toBeChecked();
});

test('no risk answer is preselected', async () => {
  await advanceToRisk();
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
});

test('Finish is hidden while a risk question is unanswered', async () => {
  await advanceToRisk();
  answerQuestions([4, 4, 4, 4]);
  expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
});

test('changing an answer updates the risk band', async () => {
  await advanceToRisk();
  answerQuestions([4, 4, 4, 4, 4]);

  fireEvent.press(screen.getByText('Buy a little more'));
  answerQuestions([1]);
  expect(screen.getByRole('heading', { name: 'Balanced' })).toBeVisible();
});

test('Finish saves the profile and completes the session', async () => {
  await finishOnboarding();
  await waitFor(() => expect(useSessionStore.getState().session?.isOnboarded).toBe(true));
  expect(getRequests('PUT /profile')[0]?.body).toEqual({
    display_name: 'Alex Rivera',
    handle: 'alex_rivera',
    goals: ['retirement'],
    horizon_years: 10,
    risk_answers: [1, 2, 3, 4, 5],
  });
});

test('a failed save shows a toast and keeps the answers', async () => {
  disconnectEndpoint('PUT /profile');
  await finishOnboarding();
  expect(await screen.findByText(/Can’t reach Keelson/)).toBeVisible();
  expect(screen.getByText('Score 15 of 25')).toBeVisible();
});

test('a handle taken in the meantime returns to the first step', async () => {
  stubEndpoint('PUT /profile', { code: 'handle_unavailable', message: 'Taken' }, 409);
  await finishOnboarding();
  expect(await screen.findByText('That handle isn’t available')).toBeVisible();
});
