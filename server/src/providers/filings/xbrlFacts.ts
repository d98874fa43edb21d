import * as z from 'zod';

import { validateDocument } from './documents';

const factSchema = z.object({
  /** Absent from an instant, such as a share count. */
  start: z.iso.date().optional(),
  end: z.iso.date(),
  val: z.number(),
  accn: z.string(),
  /** The fiscal year of the filing, which a comparative figure does not belong to. */
  fy: z.number().nullish(),
  form: z.string(),
  filed: z.iso.date(),
});

// A reply has hundreds of tags, so only those that are read are validated.
const companyFactsSchema = z.object({
  facts: z.record(z.string(), z.record(z.string(), z.unknown())),
});
const conceptSchema = z.object({ units: z.record(z.string(), z.array(factSchema)) }).optional();

export type Fact = z.infer<typeof factSchema> & { unit: string };

/** Returns the facts, in all units, of a tag such as `us-gaap:Revenues`. */
export type FactReader = (qualifiedTag: string) => Fact[];

export function createFactReader(companyFactsJson: string): FactReader {
  const { facts } = validateDocument(companyFactsSchema, JSON.parse(companyFactsJson));
  return (qualifiedTag) => {
    const [taxonomy = '', tag = ''] = qualifiedTag.split(':');
    const concept = validateDocument(conceptSchema, facts[taxonomy]?.[tag]);
    return Object.entries(concept?.units ?? {}).flatMap(([unit, unitFacts]) =>
      unitFacts.map((fact) => ({ ...fact, unit })),
    );
  };
}

export function isFromAnnualReport({ form }: Fact): boolean {
  return /^(10-K|20-F|40-F)(\/A)?$/.test(form);
}

export function isFromPeriodicReport(fact: Fact): boolean {
  return isFromAnnualReport(fact) || /^10-Q(\/A)?$/.test(fact.form);
}
