import { readFileSync } from 'node:fs';
import path from 'node:path';

import { INTENTS } from '@keelson/core/coach/intents';
import * as z from 'zod';

const labelledQuestionSchema = z.object({
  question: z.string(),
  previous_question: z.string().nullish(),
  intent: z.enum(INTENTS),
  also_acceptable: z.array(z.enum(INTENTS)).default([]),
  symbols: z.array(z.string()).default([]),
  lesson_slugs: z.array(z.string()).default([]),
});

export type LabelledQuestion = z.infer<typeof labelledQuestionSchema>;

export function readLabelledQuestions(dataDirectory: string): LabelledQuestion[] {
  return readFileSync(path.join(dataDirectory, 'coach/coach-questions.jsonl'), 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => labelledQuestionSchema.parse(JSON.parse(line)));
}
