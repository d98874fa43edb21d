// SCAFFOLD(planning)
import * as z from 'zod';

export const planningCardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('plan') }),
]);
export type PlanningCard = z.infer<typeof planningCardSchema>;
