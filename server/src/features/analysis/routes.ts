import { portfolioAnalysisSchema } from '@keelson/core/api/analysis';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerAnalysisRoutes(router: Router, { analysis }: Services): void {
  router.get(
    '/portfolio-analysis',
    { schema: { response: { 200: portfolioAnalysisSchema } } },
    (request) => analysis.getPortfolioAnalysis(request.userId),
  );
}
