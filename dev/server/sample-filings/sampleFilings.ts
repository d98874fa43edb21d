// SCAFFOLD(filings)
import type { Clock } from '@keelson/server/clock';
import type { FilingsProvider } from '@keelson/server/providers/filings/filingsProvider';

export function createSampleFilings(_clock: Clock): FilingsProvider {
  return {};
}
