import {
  formatTypedNumber,
  parseTypedNumber,
  type DecimalSeparator,
} from '@keelson/core/formatting/typedNumber';
import { getLocales } from 'expo-localization';

/** Reads a NumberField's `text` in the phone's locale. Returns a decimal string, or null. */
export function parseNumberText(text: string): string | null {
  return parseTypedNumber(text, getDecimalSeparator());
}

/** Returns the NumberField text for a stored `value`; empty when there is none. */
export function formatNumberText(value: string | number | null | undefined): string {
  if (value === null || value === undefined || value === '') return '';
  return formatTypedNumber(String(value), getDecimalSeparator());
}

function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
