// SCAFFOLD(filings)
/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type FundReader = object;

export type FundsService = FundReader;

export function createFundsService(_dependencies: object): FundsService {
  return {};
}
