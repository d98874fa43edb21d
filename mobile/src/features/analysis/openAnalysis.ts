import { router } from 'expo-router';

export function openAnalysis(): void {
  router.push('/portfolio-analysis');
}
