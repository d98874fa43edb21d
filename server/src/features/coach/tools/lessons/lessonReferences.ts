import type { CalculatorId, CalculatorInputs } from '@keelson/core/api/calculators';
import type {
  AmountBarsCard,
  CalculatorCard,
  LessonLinkCard,
} from '@keelson/core/api/coach-cards/lessonCards';
import type { Lesson } from '@keelson/core/api/lessons';
import { joinList } from '@keelson/core/formatting/text';
import { getTaxLimits, IRS_GUIDANCE_URL } from '@keelson/core/tax/taxLimits';

import { createLessonPreview } from '../../../lessons/curriculum';
import type { Source } from '../tool';

export function createLessonCard(lesson: Lesson, passageIds: string[] = []): LessonLinkCard {
  return { type: 'lesson', ...createLessonPreview(lesson), passage_ids: passageIds };
}

export function createCalculatorCard(
  calculator: CalculatorId,
  inputs: Partial<CalculatorInputs> = {},
): CalculatorCard {
  return { type: 'calculator', calculator, inputs };
}

export function listLessonSources({ title, tax_year }: Lesson): Source[] {
  const lessonSource = { title: `Keelson lesson: ${title}`, as_of: null, url: null };
  if (tax_year === null) return [lessonSource];
  const documents = joinList(getTaxLimits(tax_year).irsDocuments);
  return [
    lessonSource,
    {
      title: `${tax_year} US figures, as reported from IRS ${documents}`,
      as_of: null,
      url: IRS_GUIDANCE_URL,
    },
  ];
}

export function createBarsCard(
  title: string,
  headline: string,
  amountsByLabel: Record<string, number>,
): AmountBarsCard {
  const bars = Object.entries(amountsByLabel).map(([label, value]) => ({ label, value }));
  return { type: 'amount_bars', title, headline, bars };
}
