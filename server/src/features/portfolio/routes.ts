// SCAFFOLD(portfolio)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerPortfolioRoutes(_router: Router, _services: Services): void {}
