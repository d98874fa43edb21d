// SCAFFOLD(market)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerMarketRoutes(_router: Router, _services: Services): void {}
