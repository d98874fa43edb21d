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

/** Whom to contact in a crisis. A contact's `url` is an `https:`, `tel:` or `sms:` address. */
const supportCardSchema = z.object({
  type: z.literal('support'),
  title: z.string(),
  contacts: z.array(z.object({ name: z.string(), description: z.string(), url: z.string() })),
});

const conversationCardSchema = z.discriminatedUnion('type', [
  portfolioAccessCardSchema,
  supportCardSchema,
]);
export type ConversationCard = z.infer<typeof conversationCardSchema>;

export const coachCardSchema = z.discriminatedUnion('type', [
  analysisCardSchema,
  filingCardSchema,
  lessonCardSchema,
  marketCardSchema,
  planningCardSchema,
  conversationCardSchema,
]);
export type CoachCard = z.infer<typeof coachCardSchema>;
