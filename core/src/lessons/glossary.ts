import type { GlossaryEntry } from '../api/lessons';

type NamedTerm = Pick<GlossaryEntry, 'term' | 'aliases'>;

/** Ignores case and a plural "s". A term's own name takes precedence over another's alias. */
export function findTerm<Term extends NamedTerm>(
  terms: readonly Term[],
  name: string,
): Term | undefined {
  const key = normalizeName(name);
  return (
    terms.find(({ term }) => normalizeName(term) === key) ??
    terms.find(({ aliases }) => aliases.some((alias) => normalizeName(alias) === key))
  );
}

/** The terms whose name or alias contains `query`, those whose name starts with it first. */
export function filterTerms<Term extends NamedTerm>(terms: readonly Term[], query: string): Term[] {
  const key = normalizeName(query);
  const hasPrefix = ({ term }: Term): boolean => term.toLowerCase().startsWith(key);
  return terms
    .filter(({ term, aliases }) =>
      [term, ...aliases].some((name) => name.toLowerCase().includes(key)),
    )
    .sort((first, second) => Number(hasPrefix(second)) - Number(hasPrefix(first)));
}

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace('’', "'")
    .replace(/(\w{3})s$/, '$1');
}
