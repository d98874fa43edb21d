import {
  type CoachStatus,
  DAILY_LIMIT_MESSAGE,
  DAILY_MESSAGE_LIMIT,
} from '@keelson/core/api/coach';
import { addDays, getUtcDate } from '@keelson/core/math/calendarDate';

import type { Executor } from '../../../database/database';
import type { Providers, Runtime } from '../../../dependencies';
import { HttpError } from '../../../http/httpError';
import { findConsent, getUsedMessageCount, incrementUsage, upsertConsent } from './accessQueries';

/** The daily limit and the consent to a language model. */
export type AccessService = {
  getStatus: (userId: string) => Promise<CoachStatus>;
  saveConsent: (userId: string, isGranted: boolean) => Promise<CoachStatus>;
};

/** Counts one message against today's limit, or throws the 429 that rolls the transaction back. */
export async function consumeDailyMessage(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const isCounted = await incrementUsage(executor, userId, getUtcDate(now));
  if (!isCounted) throw new HttpError(429, 'daily_limit_reached', DAILY_LIMIT_MESSAGE);
}

export function createAccessService({
  database,
  clock,
  languageModel,
}: Runtime & Pick<Providers, 'languageModel'>): AccessService {
  async function getModelStatus(
    executor: Executor,
    userId: string,
  ): Promise<CoachStatus['language_model']> {
    if (!languageModel) return null;
    const provider_name = languageModel.providerName;
    const isGranted = await findConsent(executor, userId, provider_name);
    if (isGranted === undefined) return { provider_name, consent: 'unasked' };
    return { provider_name, consent: isGranted ? 'granted' : 'declined' };
  }

  function getStatus(userId: string): Promise<CoachStatus> {
    const today = getUtcDate(clock.now());
    return database.runAsUser(userId, async (executor) => ({
      remaining_message_count:
        DAILY_MESSAGE_LIMIT - (await getUsedMessageCount(executor, userId, today)),
      resets_at: new Date(addDays(today, 1)).toISOString(),
      language_model: await getModelStatus(executor, userId),
    }));
  }

  return {
    getStatus,

    async saveConsent(userId, isGranted) {
      if (languageModel) {
        await database.runAsUser(userId, (executor) =>
          upsertConsent(executor, {
            user_id: userId,
            provider_name: languageModel.providerName,
            is_granted: isGranted,
            updated_at: clock.now(),
          }),
        );
      }
      return getStatus(userId);
    },
  };
}
