import { expect, test } from 'vitest';

import { getTaxLimits } from './taxLimits';
import { fillTaxPlaceholders } from './taxPlaceholders';

const TEMPLATE = '{{tax_year}}: {{workplace_deferral_limit}}';

test.each([
  [2026, '2026: $24,500'],
  [2027, '2027: $25,500'],
])('%i uses its own limits', (year, expected) => {
  expect(fillTaxPlaceholders(TEMPLATE, getTaxLimits(year))).toBe(expected);
});

test('a year without recorded limits names the latest recorded year', () => {
  expect(fillTaxPlaceholders(TEMPLATE, getTaxLimits(2040))).toBe('2027: $25,500');
});

test('a previous-year placeholder uses the limits of the year before', () => {
  const template = '{{previous_tax_year}}: {{previous_hsa_self_limit}}';

  expect(fillTaxPlaceholders(template, getTaxLimits(2027))).toBe('2026: $4,400');
});

test('a bracket placeholder selects the rate and the filing status', () => {
  expect(fillTaxPlaceholders('{{bracket_22_top_joint}}', getTaxLimits(2027))).toBe('$218,250');
});

test('an unknown placeholder throws an error that names it', () => {
  expect(() => fillTaxPlaceholders('{{gift_limit}}', getTaxLimits(2027))).toThrow('{{gift_limit}}');
});
