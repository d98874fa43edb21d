// SCAFFOLD(filings)
import type { Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import type { FilingsProvider } from './filingsProvider';

export function configureFilings(_environment: Environment, _runtime: Runtime): FilingsProvider {
  return {};
}
