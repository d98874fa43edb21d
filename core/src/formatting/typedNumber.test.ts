import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Decimal } from '../math/decimal';
import { formatTypedNumber, parseTypedNumber } from './typedNumber';

test.each([
  ['$2,450.75', '.', '2450.75'],
  ['$2,450', ',', '2450'],
  ['3,25', ',', '3.25'],
  ['3,25', '.', '3.25'],
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['0.125', ',', '0.125'],
  ['1.234,5 €', ',', '1234.5'],
  ['1 234,5', ',', '1234.5'],
  ['.5', '.', '0.5'],
])('parses %s with locale separator "%s" as %s', (text, separator, expected) => {
  expect(parseTypedNumber(text, separator)).toBe(expected);
});

test.each(['', '.', 'abc', '1.2.3', '1e5', '--1'])('rejects "%s"', (text) => {
  expect(parseTypedNumber(text, '.')).toBeNull();
});

test('parseTypedNumber inverts formatTypedNumber', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(6), fc.constantFrom('.', ','), (digits, scale, separator) => {
      const value = new Decimal(digits).div(10 ** scale).toFixed();
      expect(parseTypedNumber(formatTypedNumber(value, separator), separator)).toBe(value);
    }),
  );
});
