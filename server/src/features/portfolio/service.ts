// SCAFFOLD(portfolio)
export type PortfolioService = object;

export function createPortfolioService(_dependencies: object): PortfolioService {
  return {};
}
