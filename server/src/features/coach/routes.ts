// SCAFFOLD(coach)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerCoachRoutes(_router: Router, _services: Services): void {}
