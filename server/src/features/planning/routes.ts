// SCAFFOLD(planning)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerPlanningRoutes(_router: Router, _services: Services): void {}
