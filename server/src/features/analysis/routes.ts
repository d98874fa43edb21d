// SCAFFOLD(analysis)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerAnalysisRoutes(_router: Router, _services: Services): void {}
