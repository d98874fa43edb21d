import { router } from 'expo-router';

export function openTicker(symbol: string): void {
  router.push(`/tickers/${encodeURIComponent(symbol)}`);
}

export function openMarkets(): void {
  router.push('/markets');
}

export function returnToResearch(): void {
  router.dismissTo('/research');
}
