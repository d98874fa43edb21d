import { useHasLargeText } from '@/components/useHasLargeText';

export function useComposerPlaceholder(): string {
  return useHasLargeText() ? 'Ask anything' : 'Ask about money or markets';
}
