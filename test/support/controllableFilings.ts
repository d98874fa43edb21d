// SCAFFOLD(filings)
import type { Clock } from '@keelson/server/clock';
import type { FilingsProvider } from '@keelson/server/providers/filings/filingsProvider';

export function createControllableFilings(_clock: Clock): FilingsProvider {
  return {};
}
