// SCAFFOLD(learn)
import * as z from 'zod';

export const lessonCardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lesson') }),
]);
export type LessonCard = z.infer<typeof lessonCardSchema>;
