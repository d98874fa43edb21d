import { createPrivateKey, type KeyObject } from 'node:crypto';

import * as z from 'zod';

/** A setting that holds a PEM private key, whose line breaks may be written as `\n`. */
export function createPrivateKeySchema(description: string): z.ZodType<KeyObject, string> {
  return z.string(description).transform((pem, context) => {
    try {
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue(description);
      return z.NEVER;
    }
  });
}
