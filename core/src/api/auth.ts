import * as z from 'zod';

import { userTextSchema } from './common';

const signInProviderSchema = z.enum(['apple', 'google']);

export const nonceReplySchema = z.object({ nonce: z.string() });
export type NonceReply = z.infer<typeof nonceReplySchema>;

export const signInRequestSchema = z.object({
  provider: signInProviderSchema,
  identity_token: userTextSchema.min(1).max(8192),
  nonce: userTextSchema.max(256).optional(),
  authorization_code: userTextSchema.max(2048).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionReplySchema = z.object({
  token: z.string(),
  user_id: z.string(),
  /** True until onboarding is finished. */
  isNew: z.boolean(),
});
export type SessionReply = z.infer<typeof sessionReplySchema>;

export const accountDeletionReplySchema = z.object({
  /** True for an Apple account without a stored refresh token: the user revokes access in iOS. */
  needs_manual_revocation: z.boolean(),
});
export type AccountDeletionReply = z.infer<typeof accountDeletionReplySchema>;
