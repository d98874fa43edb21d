import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/theme/typography';

/** True at the accessibility text sizes, where content that sits side by side has to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.compact;
}
