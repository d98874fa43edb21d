import { intersection } from 'es-toolkit';

import type { Figure, ToolResult } from '../tools/tool';
import {
  type Claim,
  createClaimReader,
  hasSubject,
  MARKET_SUBJECT,
  type Subject,
  SUBJECT_CATEGORIES,
  type SymbolParser,
} from './claims';
import { splitSentences } from './splitSentences';
import type { StatedFigure } from './statedFigures';

const FLOATING_POINT_MARGIN = 1e-9;

/** The figures that a language model may state. */
export type Evidence = { computed: Claim[]; typedByUser: StatedFigure[] };

/** Whether every claim about a security, the market or the user's money is in `evidence`. */
export function verifyNumericClaims(claims: Claim[], evidence: Evidence): boolean {
  return claims.every(
    (claim) =>
      !hasSubject(claim.subject) ||
      isTypedByUser(claim, evidence.typedByUser) ||
      isComputed(claim, evidence.computed),
  );
}

/** Returns the figures of `result`: those that it lists and those that its text states. */
export async function collectComputedFigures(
  result: Pick<ToolResult, 'text' | 'figures'>,
  questionSubject: Subject,
  parse: SymbolParser,
): Promise<Claim[]> {
  const subject = hasSubject(questionSubject) ? questionSubject : MARKET_SUBJECT;
  const readClaims = createClaimReader(subject, parse);
  const claims = result.figures.map(convertFigureToClaim);
  for (const sentence of splitSentences(result.text)) claims.push(...(await readClaims(sentence)));
  return claims;
}

export function convertFigureToClaim({ subject, unit, value }: Figure): Claim {
  const categories = SUBJECT_CATEGORIES.filter((category) => category === subject);
  return {
    subject: { symbols: categories.length > 0 ? [] : [subject], categories },
    unit,
    magnitude: Math.abs(value),
    tolerance: 0,
    // A positive figure may be the size of a loss, so only a negative one has a known direction.
    direction: value < 0 ? 'down' : null,
  };
}

function isTypedByUser(claim: Claim, typedFigures: StatedFigure[]): boolean {
  return typedFigures.some(
    (figure) =>
      isWithinTolerance(claim, figure) &&
      (figure.unit === claim.unit || figure.unit === 'number' || claim.unit === 'number'),
  );
}

function isComputed(claim: Claim, computedFigures: Claim[]): boolean {
  const matches = computedFigures.filter(
    (figure) =>
      isWithinTolerance(claim, figure) &&
      (figure.unit === claim.unit || claim.unit === 'number') &&
      isSameSubject(claim.subject, figure.subject),
  );
  const directions = matches.flatMap((figure) => figure.direction ?? []);
  if (claim.direction && directions.length > 0) return directions.includes(claim.direction);
  return matches.length > 0;
}

function isWithinTolerance(claim: StatedFigure, figure: StatedFigure): boolean {
  return Math.abs(claim.magnitude - figure.magnitude) <= claim.tolerance + FLOATING_POINT_MARGIN;
}

function isSameSubject(first: Subject, second: Subject): boolean {
  const shared =
    first.symbols.length > 0 && second.symbols.length > 0
      ? intersection(first.symbols, second.symbols)
      : intersection(first.categories, second.categories);
  return shared.length > 0;
}
