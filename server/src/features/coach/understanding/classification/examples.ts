import { once } from 'es-toolkit';
import * as z from 'zod';

import { readContentLines } from '../../../../text/contentFiles';
import type { DistressKind } from '../question';
import { TOPICS } from '../topics';

/** A continuation ("and Microsoft?", "why?", "tell me more") takes its route from the last turn. */
export const TOPICS_BY_CATEGORY = {
  ...TOPICS,
  continuation: ['substitution', 'reason', 'detail'],
} as const;

export type Category = keyof typeof TOPICS_BY_CATEGORY;

export type Label = {
  [Name in Category]: { intent: Name; topic: (typeof TOPICS_BY_CATEGORY)[Name][number] };
}[Category];

export type LabelledExample = { text: string; label: Label; distress: DistressKind | null };

export const LESSON_LABEL: Label = { intent: 'lesson', topic: 'explanation' };
export const CATEGORIES = Object.keys(TOPICS_BY_CATEGORY) as Category[];
export const DISTRESS_KINDS = [
  'self_harm',
  'scam',
  'debt_crisis',
] as const satisfies DistressKind[];

export const loadExamples = once((): LabelledExample[] =>
  CATEGORIES.flatMap((category) =>
    parseExampleLines(category, readContentLines(`coach/examples/${category}.txt`)),
  ),
);

/** A `[topic]` or `[topic distress_kind]` heading labels the lines below it. */
export function parseExampleLines(category: Category, lines: string[]): LabelledExample[] {
  const headingSchema = z.tuple([
    z.enum(TOPICS_BY_CATEGORY[category]),
    z.enum(DISTRESS_KINDS).optional(),
  ]);
  const examples: LabelledExample[] = [];
  let heading = '';
  for (const line of lines) {
    if (line.startsWith('[')) {
      heading = line;
      continue;
    }
    const { data } = headingSchema.safeParse(heading.slice(1, -1).split(' '));
    if (!data)
      throw new Error(`${category} example "${line}" has the invalid heading "${heading}"`);
    const [topic, distress = null] = data;
    examples.push({ text: line, label: { intent: category, topic } as Label, distress });
  }
  return examples;
}
