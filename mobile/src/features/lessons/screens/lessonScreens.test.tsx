import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTerm } from '@/components/termStore';
import { AnswerCards } from '@/features/coach/cards/AnswerCards';

import { failEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { moveSlider } from '../../../../jest/moveSlider';
import { renderScreen, setOnline } from '../../../../jest/renderScreen';
import { LearnSection } from '../components/LearnSection';
import { TermSheet } from '../components/TermSheet';
import { CalculatorScreen } from './CalculatorScreen';
import { GlossaryScreen } from './GlossaryScreen';
import { LessonScreen } from './LessonScreen';
import { TrackScreen } from './TrackScreen';

const BUDGETING = {
  slug: 'budgeting',
  title: 'Making a budget',
  track: 'money-basics',
  reading_minutes: 2,
};
const NET_WORTH = { ...BUDGETING, slug: 'net-worth', title: 'Working out your net worth' };
const BUDGET_TERM = { term: 'Budget', aliases: [], definition: 'A budget is a plan for your pay.' };
const LESSON = {
  ...BUDGETING,
  position: 1,
  is_us_only: false,
  tax_year: null,
  calculator: null,
  summary: 'Plan your spending.',
  simple_explanation: 'Spend less than you earn.',
  explanation: 'Start with a **budget**.',
  example: 'You take home $4,000.',
  common_mistake: 'Forgetting yearly bills.',
  chart: { title: 'Your pay', format: 'usd', bars: [{ label: 'Needs', value: 2000 }] },
  questions: [{ question: 'How do I start?', answer: 'List your bills.' }],
  terms: [BUDGET_TERM],
  quiz: [
    {
      question: 'Rent is a…',
      choices: ['Need', 'Want', 'Gift'],
      answer_index: 0,
      explanation: 'You must pay it.',
    },
    {
      question: 'Save about…',
      choices: ['0%', '20%', '90%'],
      answer_index: 1,
      explanation: 'That is the rule.',
    },
  ],
  related: ['net-worth'],
};
const COMPLETED_BUDGETING = { slug: 'budgeting', completed_at: '2027-01-08T12:00:00Z' };
const PROGRESS_ENDPOINT = 'PUT /lessons/budgeting/progress';

beforeEach(() => {
  const source = { lesson_slug: 'budgeting', lesson_title: 'Making a budget' };
  stubEndpoint('GET /tracks', [{ id: 'money-basics', lessons: [BUDGETING, NET_WORTH] }]);
  stubEndpoint('GET /glossary', [
    { ...source, term: 'Asset', aliases: [], definition: 'An asset is something you own.' },
    { ...source, ...BUDGET_TERM },
  ]);
  stubEndpoint('GET /lessons/budgeting', LESSON);
  stubEndpoint('GET /lessons/progress', []);
  stubEndpoint('GET /lessons/next', {
    lesson: { ...NET_WORTH, reason: 'You are saving for a house.' },
  });
  stubEndpoint(PROGRESS_ENDPOINT, []);
});

const renderLesson = (slug = 'budgeting') =>
  renderScreen(
    <>
      <LessonScreen />
      <TermSheet />
    </>,
    { params: { slug } },
  );

async function answerQuiz() {
  fireEvent.press(await screen.findByText('Need'));
  fireEvent.press(screen.getByText('90%'));
}

const typeSearch = (text) => fireEvent.changeText(screen.getByPlaceholderText(/^Search/), text);

test('the recommended lesson opens from Learn', async () => {
  renderScreen(<LearnSection />);

  fireEvent.press(await screen.findByText('You are saving for a house.'));

  expect(router.push).toHaveBeenCalledWith('/lessons/net-worth');
});

test('Learn says so when progress fails to load', async () => {
  failEndpoint('GET /lessons/progress');

  renderScreen(<LearnSection />);

  expect(await screen.findByText('We couldn’t load your progress.')).toBeOnTheScreen();
});

test('a search without results offers the coach', async () => {
  stubEndpoint('GET /lessons/search', []);
  renderScreen(<LearnSection />);

  typeSearch('tontine');
  fireEvent.press(await screen.findByText('Ask the coach'));

  expect(router.push).toHaveBeenCalledWith('/chat/new?question=tontine');
});

test('an offline search matches lesson titles', async () => {
  renderScreen(<LearnSection />);
  await screen.findByText('Money basics');
  setOnline(false);

  typeSearch('making');

  expect(await screen.findByText('Making a budget')).toBeOnTheScreen();
});

test('Continue opens the first lesson of the track that is not completed', async () => {
  stubEndpoint('GET /lessons/progress', [COMPLETED_BUDGETING]);
  renderScreen(<TrackScreen />, { params: { track: 'money-basics' } });

  fireEvent.press(await screen.findByText('Continue with lesson 2'));

  expect(router.push).toHaveBeenCalledWith('/lessons/net-worth');
});

test('a wrong quiz answer shows the explanation', async () => {
  renderLesson();

  fireEvent.press(await screen.findByText('Want'));

  expect(screen.getByText('Not quite. You must pay it.')).toBeOnTheScreen();
});

test('the last quiz answer saves the answers', async () => {
  renderLesson();

  await answerQuiz();

  await waitFor(() =>
    expect(getRequests(PROGRESS_ENDPOINT).at(-1).body).toEqual({ quiz_answers: [0, 2] }),
  );
});

test('a failed save can be retried without answering again', async () => {
  failEndpoint(PROGRESS_ENDPOINT);
  renderLesson();
  await answerQuiz();
  const retryButton = await screen.findByText('Retry');
  stubEndpoint(PROGRESS_ENDPOINT, [COMPLETED_BUDGETING]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Money basics · 1 of 2 · Done')).toBeOnTheScreen();
});

test('a bold term in a lesson opens its definition', async () => {
  renderLesson();

  fireEvent.press(await screen.findByRole('link', { name: 'budget' }));

  expect(await screen.findByText(BUDGET_TERM.definition)).toBeOnTheScreen();
});

describe('a lesson with 12 questions', () => {
  beforeEach(() => {
    const questions = Array.from({ length: 12 }, (_, index) => ({
      question: `Why ${index + 1}?`,
      answer: 'Because.',
    }));
    stubEndpoint('GET /lessons/budgeting', { ...LESSON, questions });
    renderLesson();
  });

  test('lists the first five', async () => {
    expect(await screen.findAllByText(/^Why/)).toHaveLength(5);
  });

  test('lists them all on request', async () => {
    fireEvent.press(await screen.findByText('Show all 12 questions'));

    expect(screen.getAllByText(/^Why/)).toHaveLength(12);
  });
});

test('an unknown lesson says that it was not found', async () => {
  renderLesson('unknown');

  expect(await screen.findByText('We couldn’t find that lesson')).toBeOnTheScreen();
});

test('the term sheet links to the lesson that defines the term', async () => {
  renderScreen(<TermSheet />);
  act(() => openTerm('Budget'));

  fireEvent.press(await screen.findByText('Read the lesson'));

  expect(router.push).toHaveBeenCalledWith('/lessons/budgeting');
});

test('Reset restores the default inputs of a calculator', () => {
  renderScreen(<CalculatorScreen />, { params: { calculator: 'compound_growth' } });
  moveSlider('Yearly return', 0);

  fireEvent.press(screen.getByLabelText('Reset'));

  expect(screen.getByText('$243,994')).toBeOnTheScreen();
});

test('the lesson card beside a quiz card becomes its footer', () => {
  const cards = [
    { type: 'quiz', ...LESSON.quiz[0] },
    { type: 'lesson', ...BUDGETING },
  ];
  renderScreen(<AnswerCards cards={cards} onAsk={jest.fn()} />);

  fireEvent.press(screen.getByText('Lesson: Making a budget'));

  expect(router.push).toHaveBeenCalledWith('/lessons/budgeting');
});

test('two lesson cards stay separate', () => {
  const cards = [BUDGETING, NET_WORTH].map((lesson) => ({ type: 'lesson', ...lesson }));

  renderScreen(<AnswerCards cards={cards} onAsk={jest.fn()} />);

  expect(screen.getAllByText('Read the lesson · 2 min')).toHaveLength(2);
});

test('the glossary filters as the user types', async () => {
  renderScreen(<GlossaryScreen />);
  await screen.findByText('Asset');

  typeSearch('bud');

  expect(await screen.findByText('Budget')).toBeOnTheScreen();
  expect(screen.queryByText('Asset')).toBeNull();
});
