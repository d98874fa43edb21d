// SCAFFOLD(analysis)
/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type InvestorAnalyzer = object;

export type AnalysisService = InvestorAnalyzer;

export function createAnalysisService(_dependencies: object): AnalysisService {
  return {};
}
