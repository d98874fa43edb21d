import type { Profile, ProfileInput } from '@keelson/core/api/profile';
import { calculateRiskScore, getRiskBand } from '@keelson/core/profile/riskScore';
import { retry } from 'es-toolkit';

import { isConstraintViolation } from '../../database/errors';
import { UNIQUE_HANDLE_CONSTRAINT } from '../../database/schema/accounts';
import type { Runtime } from '../../dependencies';
import { HttpError, NotFoundError } from '../../http/httpError';
import { isHandleAllowed, listHandleCandidates } from './handles';
import { findAvailableHandle, findProfile, upsertProfile } from './queries';

const MAX_HANDLE_RETRY_COUNT = 10;

export type ProfileService = {
  /** Rejects with `ProfileNotFoundError` until onboarding is finished. */
  getProfile: (userId: string) => Promise<Profile>;
  saveProfile: (userId: string, input: ProfileInput) => Promise<Profile>;
  suggestHandle: (userId: string, displayName: string) => Promise<string>;
  isHandleAvailable: (userId: string, handle: string) => Promise<boolean>;
};

export class ProfileNotFoundError extends NotFoundError {
  constructor() {
    super('Finish setting up your profile first', 'profile_not_found');
  }
}

class HandleUnavailableError extends HttpError {
  constructor() {
    const message = 'That handle isn’t available';
    super(409, 'handle_unavailable', message, { handle: message });
  }
}

export function createProfileService({ database, clock }: Runtime): ProfileService {
  function findOwnProfile(userId: string): Promise<Profile | undefined> {
    return database.runAsUser(userId, (executor) => findProfile(executor, userId));
  }

  async function suggestHandle(userId: string, displayName: string): Promise<string> {
    const handle = await findAvailableHandle(
      database.system,
      userId,
      listHandleCandidates(displayName),
    );
    if (!handle) throw new HandleUnavailableError();
    return handle;
  }

  async function resolveHandle(userId: string, input: ProfileInput): Promise<string> {
    if (input.handle === undefined) {
      return (await findOwnProfile(userId))?.handle ?? suggestHandle(userId, input.display_name);
    }
    if (!isHandleAllowed(input.handle)) throw new HandleUnavailableError();
    return input.handle;
  }

  async function storeProfile(userId: string, input: ProfileInput): Promise<Profile> {
    const riskScore = calculateRiskScore(input.risk_answers);
    const profile: Profile = {
      ...input,
      id: userId,
      handle: await resolveHandle(userId, input),
      risk_score: riskScore,
      risk_band: getRiskBand(riskScore),
    };
    try {
      await database.runAsUser(userId, (executor) => upsertProfile(executor, profile, clock.now()));
    } catch (error) {
      throw isConstraintViolation(error, UNIQUE_HANDLE_CONSTRAINT)
        ? new HandleUnavailableError()
        : error;
    }
    return profile;
  }

  return {
    suggestHandle,

    async getProfile(userId) {
      const profile = await findOwnProfile(userId);
      if (!profile) throw new ProfileNotFoundError();
      return profile;
    },

    // Another user with the same display name may take a suggested handle before it is stored.
    saveProfile: (userId, input) =>
      retry(() => storeProfile(userId, input), {
        retries: input.handle === undefined ? MAX_HANDLE_RETRY_COUNT : 0,
        shouldRetry: (error) => error instanceof HandleUnavailableError,
      }),

    async isHandleAvailable(userId, handle) {
      return (
        isHandleAllowed(handle) &&
        (await findAvailableHandle(database.system, userId, [handle])) === handle
      );
    },
  };
}
