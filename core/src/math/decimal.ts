import { Decimal as BaseDecimal } from 'decimal.js';

/** 40 digits hold the largest quantity times the largest cost without rounding. */
export const Decimal = BaseDecimal.clone({ precision: 40 });
export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;

export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), new Decimal(0));
}
