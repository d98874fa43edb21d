import {
  displayNameSchema,
  handleAvailabilitySchema,
  handleSchema,
  handleSuggestionSchema,
  profileInputSchema,
  profileSchema,
} from '@keelson/core/api/profile';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

const HANDLE_LOOKUPS_PER_MINUTE = 120;

export function registerProfileRoutes(router: Router, { profile }: Services): void {
  const handleLookupConfig = { rateLimit: { max: HANDLE_LOOKUPS_PER_MINUTE } };

  router.get('/profile', { schema: { response: { 200: profileSchema } } }, (request) =>
    profile.getProfile(request.userId),
  );

  router.put(
    '/profile',
    { schema: { body: profileInputSchema, response: { 200: profileSchema } } },
    (request) => profile.saveProfile(request.userId, request.body),
  );

  router.get(
    '/profile/handle-suggestion',
    {
      config: handleLookupConfig,
      schema: {
        querystring: z.object({ display_name: displayNameSchema }),
        response: { 200: handleSuggestionSchema },
      },
    },
    async ({ userId, query }) => ({
      handle: await profile.suggestHandle(userId, query.display_name),
    }),
  );

  router.get(
    '/profile/handle-availability',
    {
      config: handleLookupConfig,
      schema: {
        querystring: z.object({ handle: handleSchema }),
        response: { 200: handleAvailabilitySchema },
      },
    },
    async ({ userId, query }) => ({
      is_available: await profile.isHandleAvailable(userId, query.handle),
    }),
  );
}
