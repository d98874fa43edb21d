import type { Clock } from '../../clock';

type Credential = { token: string; lifetimeMs: number };

type CredentialCache = {
  getToken: () => Promise<string>;
  /** Discards `token` after the platform has refused it, unless it was already replaced. */
  discardToken: (token: string) => void;
};

/** Concurrent sends share one token: APNs refuses a provider that changes its token too often. */
export function createCredentialCache(
  clock: Clock,
  issueCredential: () => Promise<Credential>,
): CredentialCache {
  let cached: { token: string; expiresAtMs: number } | undefined;
  let pendingToken: Promise<string> | undefined;

  async function renewToken(): Promise<string> {
    const { token, lifetimeMs } = await issueCredential();
    cached = { token, expiresAtMs: clock.now().getTime() + lifetimeMs };
    return token;
  }

  return {
    async getToken() {
      if (cached && clock.now().getTime() < cached.expiresAtMs) return cached.token;
      pendingToken ??= renewToken().finally(() => (pendingToken = undefined));
      return pendingToken;
    },

    discardToken(token) {
      if (cached?.token === token) cached = undefined;
    },
  };
}
