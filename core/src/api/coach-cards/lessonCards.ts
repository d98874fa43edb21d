import * as z from 'zod';

import { calculatorIdSchema, calculatorInputsSchema } from '../calculators';
import { lessonChartSchema } from '../lessonChart';
import { lessonPreviewSchema, quizQuestionSchema } from '../lessons';

const lessonLinkCardSchema = lessonPreviewSchema.extend({
  type: z.literal('lesson'),
  /** The passages that the answer used, so that a follow-up does not repeat them. */
  passage_ids: z.array(z.string()),
  chart: lessonChartSchema.optional(),
});
export type LessonLinkCard = z.infer<typeof lessonLinkCardSchema>;

const quizCardSchema = quizQuestionSchema.extend({ type: z.literal('quiz') });
export type QuizCard = z.infer<typeof quizCardSchema>;

/** An input that is omitted takes the calculator's default. */
const calculatorCardSchema = z.object({
  type: z.literal('calculator'),
  calculator: calculatorIdSchema,
  inputs: calculatorInputsSchema.partial(),
});
export type CalculatorCard = z.infer<typeof calculatorCardSchema>;

/** Compares the amounts of a calculation that has no interactive calculator. */
const amountBarsCardSchema = lessonChartSchema
  .omit({ format: true })
  .extend({ type: z.literal('amount_bars'), headline: z.string() });
export type AmountBarsCard = z.infer<typeof amountBarsCardSchema>;

export const lessonCardSchema = z.discriminatedUnion('type', [
  lessonLinkCardSchema,
  quizCardSchema,
  calculatorCardSchema,
  amountBarsCardSchema,
]);
export type LessonCard = z.infer<typeof lessonCardSchema>;
