import { router } from 'expo-router';

/** Opens a new chat, which sends `question` at once when there is one. */
export function askCoach(question?: string): void {
  router.push(question ? `/chat/new?question=${encodeURIComponent(question)}` : '/chat/new');
}
