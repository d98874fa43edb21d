import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';

import type { SuggestedQuestion } from '../../../understanding/question';
import type { InvestorDataKind } from '../investorSource';

/** A paragraph that applies a lesson to the user's own figures, stored or typed. */
export type LessonNote = {
  text: string;
  /** Omitted when the note uses only typed figures. */
  dataKind?: InvestorDataKind;
  calculatorCard?: CalculatorCard;
  followUp?: SuggestedQuestion;
};
