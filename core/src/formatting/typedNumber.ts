import { Decimal } from '../math/decimal';

export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([+-]?)([1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d*)(?:\.(\d*))?$/,
  ',': /^([+-]?)([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d*))?$/,
};

/** Parses `text` that uses exactly this `decimalSeparator`. Returns a decimal string, or null. */
export function parseNumberStrictly(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | null {
  const bareText = text.replace(/[\s'’$€£¥%]/g, '').replace('−', '-');
  const [, sign = '', integerPart = '', fractionPart = ''] =
    NUMBER_PATTERNS[decimalSeparator].exec(bareText) ?? [];
  if (integerPart === '' && fractionPart === '') return null;
  return new Decimal(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionPart}0`).toFixed();
}

/**
 * Parses a typed or pasted number. `localeSeparator` settles text that is valid both ways, such as
 * `1,250`, unless a leading dollar sign marks it as US notation.
 */
export function parseTypedNumber(text: string, localeSeparator: DecimalSeparator): string | null {
  const preferredSeparator = text.trimStart().startsWith('$') ? '.' : localeSeparator;
  const otherSeparator = preferredSeparator === '.' ? ',' : '.';
  return parseNumberStrictly(text, preferredSeparator) ?? parseNumberStrictly(text, otherSeparator);
}

/** Returns the field text that `parseTypedNumber` reads back as `value`. */
export function formatTypedNumber(value: string, localeSeparator: DecimalSeparator): string {
  return new Decimal(value).toFixed().replace('.', localeSeparator);
}
