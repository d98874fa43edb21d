// SCAFFOLD(community)
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerCommunityRoutes(_router: Router, _services: Services): void {}
