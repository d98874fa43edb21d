import * as z from 'zod';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The `type` in a notification's data. The app maps it to a screen; no URL is ever sent. */
export const FOLLOW_REQUEST_NOTIFICATION = 'follow_request';

export const pushDeviceInputSchema = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'That is not a device token'),
});
export type PushDeviceInput = z.infer<typeof pushDeviceInputSchema>;

export const notificationSettingsInputSchema = z.object({ is_enabled: z.boolean() });

export const notificationSettingsSchema = notificationSettingsInputSchema.extend({
  /** The platforms for which the server has push credentials. */
  platforms: z.array(z.enum(PUSH_PLATFORMS)),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
