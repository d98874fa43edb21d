import { INTENTS } from '@keelson/core/coach/intents';
import * as z from 'zod';

import { readLabelledLines } from '../../../../text/contentFiles';
import { DISTRESS_KINDS, type DistressKind } from '../question';
import { type Route, TOPICS } from '../topics';

export type LabelledExample = Route & { text: string; distress: DistressKind | null };

/** In `coach/examples/<intent>.txt`, a heading is `[topic]` or `[topic distress_kind]`. */
export function loadExamples(): LabelledExample[] {
  return INTENTS.flatMap((intent) => {
    const headingSchema = z
      .string()
      .transform((heading): unknown => heading.split(' '))
      .pipe(z.tuple([z.enum(TOPICS[intent]), z.enum(DISTRESS_KINDS).optional()]));
    return readLabelledLines(`coach/examples/${intent}.txt`, headingSchema).map(
      ({ text, label: [topic, distress = null] }) =>
        ({ intent, topic, text, distress }) as LabelledExample,
    );
  });
}
