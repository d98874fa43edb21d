import { router } from 'expo-router';

export function openTicker(symbol: string): void {
  router.push(`/tickers/${encodeURIComponent(symbol)}`);
}
