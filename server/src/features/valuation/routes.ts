import { symbolParamsSchema } from '@keelson/core/api/ticker';
import { valuationSchema } from '@keelson/core/api/valuation';

import { NotFoundError } from '../../http/httpError';
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerValuationRoutes(router: Router, services: Services): void {
  router.get(
    '/tickers/:symbol/valuation',
    {
      schema: {
        params: symbolParamsSchema,
        response: { 200: valuationSchema },
      },
    },
    async ({ params }) => {
      const valuation = await services.valuation.getValuation(params.symbol);
      if (!valuation) throw new NotFoundError("We can't find that ticker.", 'unknown_symbol');
      return valuation;
    },
  );
}
