import { Decimal, type DecimalValue } from '../math/decimal';

/** Shown in place of a figure that is unknown. */
export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

type OptionalValue = DecimalValue | null;
type NumberStyle = { fractionDigits: number; prefix?: string; suffix?: string; isSigned?: boolean };

// Intl.NumberFormat takes a float on Hermes and rounds differently on iOS and Android, so the
// digits come from Decimal. The server and the app then print the same text for the same value.
function formatStyled(value: OptionalValue, style: NumberStyle): string {
  if (value === null) return MISSING_VALUE;
  const { fractionDigits, prefix = '', suffix = '', isSigned = false } = style;
  const rounded = new Decimal(value).toDecimalPlaces(fractionDigits);
  if (!rounded.isFinite()) return MISSING_VALUE;
  const digits = rounded
    .abs()
    .toFixed(fractionDigits)
    .replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return `${getSign(rounded, isSigned)}${prefix}${digits}${suffix}`;
}

function getSign(value: Decimal, isSigned: boolean): string {
  if (value.lt(0)) return MINUS_SIGN;
  return isSigned && value.gt(0) ? '+' : '';
}

/** `1,234.5` */
export function formatDecimal(value: OptionalValue, fractionDigits = 0): string {
  return formatStyled(value, { fractionDigits });
}

/** `$1,234.50` */
export function formatUsd(value: OptionalValue, fractionDigits = 2): string {
  return formatStyled(value, { fractionDigits, prefix: '$' });
}

/** `$1,200`, or `$1,200.50` when `amount` has cents. */
export function formatExactUsd(amount: DecimalValue): string {
  return formatUsd(amount, new Decimal(amount).toDecimalPlaces(2).isInteger() ? 0 : 2);
}

/** Three significant digits, for a figure that follows "about": `$26,400`, `$4.80`. */
export function formatApproximateUsd(amount: DecimalValue): string {
  const rounded = new Decimal(amount).toSignificantDigits(3);
  return rounded.abs().lt(10) ? formatExactUsd(rounded) : formatUsd(rounded, 0);
}

/** `+$1,234.50` */
export function formatSignedUsd(value: OptionalValue, fractionDigits = 2): string {
  return formatStyled(value, { fractionDigits, prefix: '$', isSigned: true });
}

/** `12.3%` for a `valuePct` of 12.3 */
export function formatPct(valuePct: OptionalValue, fractionDigits = 1): string {
  return formatStyled(valuePct, { fractionDigits, suffix: '%' });
}

/** A share of a total. One too small for `fractionDigits` reads `<0.1%`, not `0.0%`. */
export function formatWeightPct(weightPct: number | null, fractionDigits = 1): string {
  const smallestPct = 10 ** -fractionDigits;
  const roundsToZero = weightPct !== null && weightPct < smallestPct / 2;
  return roundsToZero
    ? `<${formatPct(smallestPct, fractionDigits)}`
    : formatPct(weightPct, fractionDigits);
}

/** Up to `maxFractionDigits` decimals and no trailing zeros: `7%`, `6.125%`. */
export function formatExactPct(valuePct: number, maxFractionDigits = 3): string {
  const rounded = new Decimal(valuePct).toDecimalPlaces(maxFractionDigits);
  return formatPct(rounded, rounded.isFinite() ? rounded.decimalPlaces() : 0);
}

/** `+12.3%` for a `valuePct` of 12.3 */
export function formatSignedPct(valuePct: OptionalValue, fractionDigits = 1): string {
  return formatStyled(valuePct, { fractionDigits, suffix: '%', isSigned: true });
}

/** A share count with up to six decimals and no trailing zeros: `1,200`, `0.000001`. */
export function formatQuantity(value: DecimalValue): string {
  return formatDecimal(value, new Decimal(value).toDecimalPlaces(6).decimalPlaces());
}

/** Three significant digits: `14.2B`, `680k`. */
export function formatAbbreviated(value: OptionalValue, prefix = ''): string {
  if (value === null) return MISSING_VALUE;
  const rounded = new Decimal(value).toSignificantDigits(3);
  if (!rounded.isFinite()) return MISSING_VALUE;
  const suffixIndex = Math.min(Math.max(Math.floor(rounded.e / 3), 0), COMPACT_SUFFIXES.length - 1);
  const scaled = rounded.div(1000 ** suffixIndex).toDecimalPlaces(2);
  return formatStyled(scaled, {
    fractionDigits: scaled.decimalPlaces(),
    prefix,
    suffix: COMPACT_SUFFIXES[suffixIndex],
  });
}

/** `$1.25M` */
export function formatAbbreviatedUsd(value: OptionalValue): string {
  return formatAbbreviated(value, '$');
}
