// SCAFFOLD(filings)
export type ValuationService = object;

export function createValuationService(_dependencies: object): ValuationService {
  return {};
}
