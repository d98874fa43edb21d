// SCAFFOLD(filings)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerFundsRoutes(_router: Router, _services: Services): void {}
