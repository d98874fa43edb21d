import * as z from 'zod';

import { calculatorIdSchema, calculatorInputsSchema } from './calculators';
import { timestampSchema, userTextSchema } from './common';
import { lessonChartSchema } from './lessonChart';

/** In curriculum order. */
export const TRACK_IDS = [
  'money-basics',
  'debt-and-major-purchases',
  'investing-basics',
  'stocks-and-trading',
  'company-analysis',
  'bonds-and-economy',
  'portfolio-construction',
  'retirement',
  'taxes',
  'advanced-investing',
] as const;
export const trackIdSchema = z.enum(TRACK_IDS);
export type TrackId = z.infer<typeof trackIdSchema>;

const QUIZ_QUESTION_COUNT = 2;
const QUIZ_CHOICE_COUNT = 3;
export const MAX_LESSON_QUERY_LENGTH = 200;

const choiceIndexSchema = z.int().min(0).lt(QUIZ_CHOICE_COUNT);

export const quizQuestionSchema = z.object({
  question: z.string(),
  choices: z.array(z.string()).length(QUIZ_CHOICE_COUNT),
  answer_index: choiceIndexSchema,
  explanation: z.string(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

const termSchema = z.object({
  term: z.string(),
  aliases: z.array(z.string()),
  definition: z.string(),
});

/** What a list row or a card shows of a lesson. */
export const lessonPreviewSchema = z.object({
  slug: z.string(),
  title: z.string(),
  track: trackIdSchema,
  reading_minutes: z.number(),
});
export type LessonPreview = z.infer<typeof lessonPreviewSchema>;

export const lessonSchema = lessonPreviewSchema.extend({
  /** One-based, across all tracks. */
  position: z.int().positive(),
  is_us_only: z.boolean(),
  /** The year of the limits and brackets that the lesson quotes; null when it quotes none. */
  tax_year: z.number().nullable(),
  calculator: calculatorIdSchema.nullable(),
  /** Replaces some of the calculator's default inputs. */
  calculator_inputs: calculatorInputsSchema.partial().strict(),
  /** Two sentences, of which the first answers the title. */
  summary: z.string(),
  simple_explanation: z.string(),
  aliases: z.array(z.string()),
  questions: z.array(z.object({ question: z.string(), answer: z.string() })).min(4),
  terms: z.array(termSchema),
  quiz: z.array(quizQuestionSchema).length(QUIZ_QUESTION_COUNT),
  /** Draws the figures of `example`, and can be read without it. */
  chart: lessonChartSchema,
  /** Slugs. */
  related: z.array(z.string()).min(1),
  /** Markdown, like `example` and `common_mistake`. */
  explanation: z.string(),
  example: z.string(),
  common_mistake: z.string(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const trackSchema = z.object({ id: trackIdSchema, lessons: z.array(lessonPreviewSchema) });
export type Track = z.infer<typeof trackSchema>;

export const glossaryEntrySchema = termSchema.extend({
  lesson_slug: z.string(),
  lesson_title: z.string(),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;

export const lessonParamsSchema = z.object({ slug: z.string().max(100) });

export const lessonSearchQuerySchema = z.object({
  q: userTextSchema
    .min(1, 'Enter a word to search for')
    .max(MAX_LESSON_QUERY_LENGTH, `A search can have up to ${MAX_LESSON_QUERY_LENGTH} characters`),
});

export const lessonSearchResultSchema = lessonPreviewSchema.extend({ summary: z.string() });
export type LessonSearchResult = z.infer<typeof lessonSearchResultSchema>;

/** Without `quiz_answers` it records that the lesson was opened; with them, that it was completed. */
export const lessonProgressInputSchema = z.object({
  quiz_answers: z
    .array(choiceIndexSchema)
    .length(QUIZ_QUESTION_COUNT, 'Answer every quiz question')
    .optional(),
});
export type LessonProgressInput = z.infer<typeof lessonProgressInputSchema>;

export const lessonProgressSchema = z.object({
  slug: z.string(),
  last_opened_at: timestampSchema,
  completed_at: timestampSchema.nullable(),
  /** The best quiz result; null until the lesson is completed. */
  correct_answer_count: z.number().nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const recommendedLessonSchema = lessonPreviewSchema.extend({ reason: z.string() });
export type RecommendedLesson = z.infer<typeof recommendedLessonSchema>;

/** `lesson` is null once every lesson is completed. */
export const nextLessonSchema = z.object({ lesson: recommendedLessonSchema.nullable() });
export type NextLesson = z.infer<typeof nextLessonSchema>;
