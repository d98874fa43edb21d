import { router } from 'expo-router';

export function openLesson(slug: string): void {
  router.push(`/lessons/${slug}`);
}
