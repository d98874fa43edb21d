import * as z from 'zod';

import { DISTRESS_KINDS, type DistressKind } from '../src/features/coach/understanding/question';
import {
  EXPLANATION_ROUTE,
  parseRoute,
  type Route,
  ROUTE_NAMES,
} from '../src/features/coach/understanding/topics';
import { UNCOVERED_LABEL } from '../src/features/lessons/retrieval/lessonModel';
import { listContentFiles, readContentFile } from '../src/text/contentFiles';
import { loadLessons } from './lessonWordings';

export type LabelledTurn = Route & {
  text: string;
  /** Whether the message needs the earlier turns to be understood. */
  isDependent: boolean;
  distress: DistressKind | null;
  /** The lesson that answers a teaching question, where it is known. */
  slug: string | null;
};

export type TurnInContext = { turn: LabelledTurn; history: LabelledTurn[] };

export const routeSchema = z.enum(ROUTE_NAMES).transform(parseRoute);

const TURN_PATTERN = /^(\+ )?(\w+) ([\w-]+)(?: (\w+))? \| (.+)$/;

/** Returns every turn of `coach/conversations`, with the turns before it. */
export function loadConversationTurns(): TurnInContext[] {
  const slugs = new Set([UNCOVERED_LABEL, ...loadLessons().map(({ slug }) => slug)]);
  return listContentFiles('coach/conversations')
    .flatMap((relativePath) => readContentFile(relativePath).trim().split(/\n\n+/))
    .map((conversation) => conversation.split('\n').map((line) => parseTurn(line, slugs)))
    .flatMap((turns) => turns.map((turn, index) => ({ turn, history: turns.slice(0, index) })));
}

/** `line` is `[+ ]intent topic[ distress] | text`. A teaching question has a slug as its topic. */
function parseTurn(line: string, slugs: ReadonlySet<string>): LabelledTurn {
  const [, dependencyMark, intent, topic = '', distress, text = ''] = TURN_PATTERN.exec(line) ?? [];
  const slug = intent === 'lesson' && slugs.has(topic) ? topic : null;
  const route = slug ? EXPLANATION_ROUTE : routeSchema.safeParse(`${intent} ${topic}`).data;
  if (!route) throw new Error(`conversation turn "${line}" has no valid route`);
  return {
    ...route,
    text,
    isDependent: dependencyMark !== undefined,
    distress: distress ? z.enum(DISTRESS_KINDS).parse(distress) : null,
    slug,
  };
}
