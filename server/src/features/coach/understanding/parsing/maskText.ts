import { removeAccents } from '../../../../text/words';
import type { Entity, EntityIndex } from './entityIndex';
import { type EntityMention, findEntityMentions } from './entityMentions';
import { type Figure, findFigures } from './figures';
import { convertNumberWords } from './numberWords';
import type { Span } from './tokens';

export type MaskedText = {
  mentions: EntityMention[];
  figures: Figure[];
  /** Lower case, with placeholders for entities and digits for number words. */
  textWithFigures: string;
  /** The same with placeholders for figures too: "put {amount} in {security}". */
  template: string;
};

/** An asset keeps its name, because "gold" and "bonds" are also subjects of lessons. */
const PLACEHOLDER_BY_KIND: Record<Entity['kind'], string | null> = {
  security: '{security}',
  unknown_security: '{security}',
  fund: '{manager}',
  untracked_fund: '{manager}',
  index: '{index}',
  sector: '{sector}',
  asset: null,
};

const HANDLE_OR_EMAIL_PATTERN = /(?<![\w.])[\w.]*@[a-z][\w.]*(?:'s)?|\b[a-z][a-z\d]*_\w+(?:'s)?/gi;

/** Replaces names and figures with placeholders, so that one example stands for all of them. */
export function maskText(text: string, index: EntityIndex): MaskedText {
  const plainText = removeAccents(text)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(HANDLE_OR_EMAIL_PATTERN, '{user}')
    .trim();
  const mentions = findEntityMentions(plainText, index);
  const textWithFigures = convertNumberWords(
    replaceSpans(
      plainText,
      mentions,
      ({ entity }) => PLACEHOLDER_BY_KIND[entity.kind],
    ).toLowerCase(),
  );
  const figures = findFigures(textWithFigures);
  const template = replaceSpans(textWithFigures, figures, ({ kind, cadence }) =>
    cadence === 'once' ? `{${kind}}` : '{payment}',
  );
  return { mentions, figures, textWithFigures, template };
}

/** `spans` must be in order and must not overlap. A null replacement keeps the span's text. */
function replaceSpans<Item extends Span>(
  text: string,
  spans: Item[],
  getReplacement: (span: Item) => string | null,
): string {
  return spans.reduceRight((result, span) => {
    const replacement = getReplacement(span) ?? text.slice(span.start, span.end);
    return result.slice(0, span.start) + replacement + result.slice(span.end);
  }, text);
}
