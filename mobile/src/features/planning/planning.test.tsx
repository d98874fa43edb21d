import { buildFinancialPlan } from '@keelson/core/planning/financialPlan';
import { UNKNOWN_SITUATION } from '@keelson/core/planning/situation';
import { formatProbability } from '@keelson/core/planning/successProbability';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AnswerCards } from '@/features/coach/cards/AnswerCards';

import { createTestInvestor } from '../../../../test/support/testInvestor';
import { failEndpoint, getRequests, stubEndpoint } from '../../../jest/fakeApi';
import { onScreenRemoved, router } from '../../../jest/fakeRouter';
import { moveSlider } from '../../../jest/moveSlider';
import { renderScreen, setOnline } from '../../../jest/renderScreen';
import { planningCardViews } from './cardViews';
import { PlanSection } from './components/PlanSection';
import { TopRecommendationCard } from './components/TopRecommendationCard';
import { interpolateYearly } from './projectionChart';
import { SituationScreen } from './screens/SituationScreen';

const CARD_DEBT = { type: 'credit_card', balance: '1200', apr_pct: 22 };
const SITUATION = {
  ...UNKNOWN_SITUATION,
  emergency_savings: '11200',
  monthly_contribution: '1100',
  goal_targets: { retirement: { target_amount: '600000', target_year: null } },
};

async function waitForSavedUpdate() {
  await waitFor(() => expect(getRequests('PUT /profile/situation')).toHaveLength(1));
  return getRequests('PUT /profile/situation')[0].body;
}

beforeEach(() => {
  stubEndpoint('GET /profile', { goals: ['retirement'], horizon_years: 25 });
  stubEndpoint('GET /profile/situation', SITUATION);
  stubEndpoint('PUT /profile/situation', SITUATION);
});

describe('My plan', () => {
  const plan = buildFinancialPlan(
    createTestInvestor({ situation: SITUATION, holdings: { VTI: 80_000 } }),
  );
  const stop = plan.goals[0].scenarios[5];

  async function moveSliderToStop() {
    stubEndpoint('GET /plan', plan);
    renderScreen(<PlanSection />);
    await screen.findByText('Next steps');
    moveSlider('Monthly contribution', 5);
  }

  test('the slider changes the probability without a request', async () => {
    await moveSliderToStop();
    expect(screen.getByText(formatProbability(stop.success_probability_pct))).toBeOnTheScreen();
    expect(getRequests('GET /plan')).toHaveLength(1);
  });

  test("the slider's amount can be saved", async () => {
    await moveSliderToStop();
    fireEvent.press(screen.getByText('Plan on $500 a month'));
    expect(await waitForSavedUpdate()).toEqual({ monthly_contribution: '500' });
  });

  test('a chip switches to another goal', async () => {
    const secondGoal = { ...plan.goals[0], goal: 'growth', target_year: 2060 };
    stubEndpoint('GET /plan', { ...plan, goals: [plan.goals[0], secondGoal] });
    renderScreen(<PlanSection />);

    fireEvent.press(await screen.findByRole('radio', { name: 'Growth' }));

    expect(screen.getByText('Growth in 2060')).toBeOnTheScreen();
  });

  test('offline, the plan says when it was loaded', async () => {
    stubEndpoint('GET /plan', plan);
    renderScreen(<PlanSection />);
    await screen.findByText('Next steps');
    setOnline(false);
    expect(await screen.findByText(/^Your plan as of/)).toBeOnTheScreen();
  });

  test('a failed load offers Retry', async () => {
    failEndpoint('GET /plan');
    renderScreen(<PlanSection />);
    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });
});

test('a next step without a question opens the situation editor', async () => {
  stubEndpoint('GET /plan/top-recommendation', {
    kind: 'missing_facts',
    title: 'Make your plan yours',
    body: '',
    question: null,
  });
  renderScreen(<TopRecommendationCard />);
  fireEvent.press(await screen.findByText('Make your plan yours'));
  expect(router.push).toHaveBeenCalledWith('/situation');
});

describe('the situation editor', () => {
  async function saveField(label: string, text: string) {
    renderScreen(<SituationScreen />);
    fireEvent.changeText(await screen.findByLabelText(label), text);
    fireEvent.press(screen.getByText('Save'));
  }

  test('shows the main fact of a collapsed section', async () => {
    renderScreen(<SituationScreen />);
    expect(await screen.findByText('$1,100 a month')).toBeOnTheScreen();
  });

  test('sends only the changed field', async () => {
    await saveField('Monthly spending', '$2,450.75');
    expect(await waitForSavedUpdate()).toEqual({ monthly_expenses: '2450.75', goal_targets: {} });
  });

  test('saves a cleared field as unknown, not as 0', async () => {
    await saveField('Emergency savings', '');
    expect((await waitForSavedUpdate()).emergency_savings).toBeNull();
  });

  test('shows the error beside an invalid field', async () => {
    await saveField('Monthly spending', '-5');
    expect(await screen.findByText('Enter $0 or more')).toBeOnTheScreen();
  });

  test('stays open with the typed text after a failed save', async () => {
    failEndpoint('PUT /profile/situation');
    await saveField('Monthly spending', '2500');
    await waitForSavedUpdate();
    expect(screen.getByDisplayValue('2500')).toBeOnTheScreen();
    expect(onScreenRemoved).not.toHaveBeenCalled();
  });
});

describe('coach cards', () => {
  function renderCard(card, onAsk = jest.fn()) {
    const CardView = planningCardViews[card.type];
    renderScreen(<CardView card={card} onAsk={onAsk} />);
    return onAsk;
  }

  async function answerDebtPrompt() {
    const onAsk = renderCard({
      type: 'situation_prompt',
      fact: { kind: 'debts' },
      question: 'And $500?',
    });
    fireEvent.press(await screen.findByText('I have no debts'));
    fireEvent.press(screen.getByText('Save and ask again'));
    return onAsk;
  }

  test('a prompt saves its fact', async () => {
    await answerDebtPrompt();

    expect((await waitForSavedUpdate()).debts).toEqual([]);
  });

  test('a saved prompt asks the question again', async () => {
    const onAsk = await answerDebtPrompt();

    await waitFor(() => expect(onAsk).toHaveBeenCalledWith('And $500?'));
  });

  test('a second plan does not repeat the account note of the first', () => {
    const plan = {
      type: 'plan',
      risk_band: 'balanced',
      steps: [],
      later_funds: [],
      basis: [],
      account_note: 'Hold this in an IRA.',
    };
    const cards = [
      { ...plan, title: 'Now' },
      { ...plan, title: 'Each month' },
    ];

    renderScreen(<AnswerCards cards={cards} onAsk={jest.fn()} />);

    expect(screen.getAllByText('Hold this in an IRA.')).toHaveLength(1);
  });

  test('saving a typed debt keeps the stored debts', async () => {
    const mortgage = { type: 'mortgage', balance: '200000', apr_pct: 3 };
    stubEndpoint('GET /profile/situation', { ...SITUATION, debts: [mortgage] });
    renderCard({ type: 'typed_facts', facts: { debts: [CARD_DEBT] } });
    fireEvent.press(await screen.findByText('Save to my situation'));
    expect(await waitForSavedUpdate()).toEqual({ debts: [mortgage, CARD_DEBT] });
  });

  test('typed facts that are already stored show as saved', async () => {
    renderCard({ type: 'typed_facts', facts: { emergency_savings: '11200' } });
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

test('interpolateYearly fills the years between chart points', () => {
  expect(interpolateYearly([2027, 2030, 2032], [0, 30, 70])).toEqual([0, 10, 20, 30, 50, 70]);
});
