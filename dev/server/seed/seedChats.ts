import { coachUsage } from '@keelson/server/database/schema/coach';
import type { CoachService } from '@keelson/server/features/coach/service';
import { updateThread } from '@keelson/server/features/coach/threads/threadQueries';

import type { SeedContext, SeededUserIds } from './seedContext';

const CHAT_INTERVAL_MS = 60_000;
const ANSWER_TIMEOUT_MS = 60_000;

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
export async function seedChats({
  services,
  userIds,
  database,
  clock,
}: SeedContext): Promise<void> {
  for (const [index, { login, questions }] of CHATS.entries()) {
    const threadId = await createChat(services.coach, userIds[login], questions);
    // Distinct times fix the order of the list, also under a clock that stands still.
    const updated_at = new Date(clock.now().getTime() - (CHATS.length - index) * CHAT_INTERVAL_MS);
    await updateThread(database.system, threadId, { updated_at });
  }
  await database.system.delete(coachUsage);
}

async function createChat(
  coach: CoachService,
  userId: string,
  questions: string[],
): Promise<string> {
  const thread = await coach.createThread(userId);
  for (const content of questions) {
    await coach.sendMessage(userId, thread.id, { content, use_portfolio: true });
    await coach.drainAttempts(ANSWER_TIMEOUT_MS);
  }
  return thread.id;
}
