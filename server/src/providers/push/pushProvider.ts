import type { PushPlatform } from '@keelson/core/api/notifications';

export type PushDevice = { token: string; registered_at: Date };

export type PushNotification = {
  title: string;
  body: string;
  /** Tells the app which screen a tap opens. */
  type: string;
  /** A notification replaces an earlier one with the same key. At most 64 bytes. */
  collapseKey: string;
};

/** `rejected` is a refusal that a retry cannot change and that says nothing about the token. */
export type PushResult =
  { status: 'sent' } | { status: 'invalid_token' } | { status: 'rejected'; reason: string };

/** Rejects when the failure is transient, so that the job is retried. */
export type PushSender = (
  device: PushDevice,
  notification: PushNotification,
) => Promise<PushResult>;

/** A platform without credentials is absent. */
export type PushProvider = Partial<Record<PushPlatform, PushSender>>;
