// SCAFFOLD(learn)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerLessonsRoutes(_router: Router, _services: Services): void {}
