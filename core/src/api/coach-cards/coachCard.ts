import * as z from 'zod';

import { analysisCardSchema } from './analysisCards';
import { filingCardSchema } from './filingCards';
import { lessonCardSchema } from './lessonCards';
import { marketCardSchema } from './marketCards';
import { planningCardSchema } from './planningCards';

/** Offers to turn "Use my portfolio" on and ask `question` again. */
const portfolioAccessCardSchema = z.object({
  type: z.literal('portfolio_access'),
  question: z.string(),
});

export const coachCardSchema = z.discriminatedUnion('type', [
  analysisCardSchema,
  filingCardSchema,
  lessonCardSchema,
  marketCardSchema,
  planningCardSchema,
  portfolioAccessCardSchema,
]);
export type CoachCard = z.infer<typeof coachCardSchema>;
