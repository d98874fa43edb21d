import * as z from 'zod';

export const operatorDetailsSchema = z.object({
  /** The base of invite links. When it is null, the app uses its own API address. */
  public_url: z.string().nullable(),
  support_email: z.string().nullable(),
});
export type OperatorDetails = z.infer<typeof operatorDetailsSchema>;
