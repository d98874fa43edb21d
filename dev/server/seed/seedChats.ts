import { coachUsage } from '@keelson/server/database/schema/coach';
import type { CoachService } from '@keelson/server/features/coach/service';

import type { SeedContext, SeededUserIds } from './seedContext';

const CHATS: { login: keyof SeededUserIds; questions: string[] }[] = [
  { login: 'beginner', questions: ['What is an index fund?'] },
  { login: 'beginner', questions: ['what should i do with $500'] },
  { login: 'mid-career', questions: ['How diversified am I?', 'should i buy more nvidia'] },
  { login: 'mid-career', questions: ['whats going on in the market'] },
  { login: 'mid-career', questions: ['I have $5,000. What should I do with it?'] },
  { login: 'near-retiree', questions: ['SCHD vs VYM'] },
  { login: 'near-retiree', questions: ['Am I on track to retire?'] },
];

/** Asks the real coach, then clears the counters so that each login keeps its whole daily limit. */
export async function seedChats({ services, userIds, database }: SeedContext): Promise<void> {
  for (const { login, questions } of CHATS)
    await holdChat(services.coach, userIds[login], questions);
  await database.system.delete(coachUsage);
}

async function holdChat(coach: CoachService, userId: string, questions: string[]): Promise<void> {
  const thread = await coach.createThread(userId);
  for (const content of questions) {
    await coach.sendMessage(userId, thread.id, { content, use_portfolio: true });
    await coach.drainAttempts();
  }
}
