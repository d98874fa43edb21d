import type { LessonCard } from '@keelson/core/api/coach-cards/lessonCards';

import type { CardViews } from '@/features/coach/cards/cardViews';

import { AmountBarsCardView } from './cards/AmountBarsCardView';
import { CalculatorCardView } from './cards/CalculatorCardView';
import { LessonCardView } from './cards/LessonCardView';
import { QuizCardView } from './cards/QuizCardView';

export const lessonCardViews: CardViews<LessonCard> = {
  lesson: LessonCardView,
  quiz: QuizCardView,
  calculator: CalculatorCardView,
  amount_bars: AmountBarsCardView,
};
