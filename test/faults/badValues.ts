import { cloneDeep } from 'es-toolkit';
import { omit, set } from 'es-toolkit/compat';
import fc from 'fast-check';

import type { RequestParts } from './apiRequests';

const WRONG_TYPES = [undefined, null, true, [], {}, [[null]], { toString: 1 }];
const NUMBERS = [0, -1, 0.5, 0.000001, 1e9, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324];
const NUMERIC_TEXTS = ['NaN', 'Infinity', '1e308', '-0', '9'.repeat(30), `0.${'0'.repeat(29)}1`];
const DATES = ['2027-02-30', '0000-01-01', '9999-12-31'];
const TEXTS = [
  ...['', ' ', 'ab\0cd', 'ab\ud800', '\udc00ab', '\u202e\u200b', '😀'.repeat(10), 'a'.repeat(5000)],
  ...['%', '_\\', "'; --", '((*', '../..', 'ab\r\ncd', '__proto__', 'constructor'],
  '00000000-0000-0000-0000-000000000000',
];

export const BAD_TEXTS = [...NUMERIC_TEXTS, ...DATES, ...TEXTS];

/** The generated ones come from the global fast-check seed. */
const BAD_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...BAD_TEXTS,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), 6),
];

/** With these, only the first of a series of writes would reach the database. */
const SINGLE_USE_FIELDS = ['body.idempotency_key', 'body.version'];

/** Pairs of a content type and a whole body. */
export const MALFORMED_BODIES = [
  ...[
    '',
    '{',
    'null',
    '[]',
    '{}',
    '1e999',
    '{"__proto__":{"id":1}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
    JSON.stringify('a'.repeat(200_000)),
  ].map((body) => ['application/json', body]),
  ...['', '"', ','.repeat(50_000), Buffer.from([0xff, 0xfe, 0, 0xd8])].map((body) => [
    'text/csv',
    body,
  ]),
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['multipart/form-data', '--'],
  ['not a content type', '{}'],
];

/** Copies of `request`, each with one field replaced by one bad value. */
export function listMutations(request: RequestParts): RequestParts[] {
  const fieldPaths = listFieldPaths(request).filter((fieldPath) => fieldPath.length > 1);
  const repeatableRequest = omit(request, SINGLE_USE_FIELDS);
  return fieldPaths.flatMap((fieldPath) =>
    BAD_VALUES.map((value) => set(cloneDeep(repeatableRequest), fieldPath, value)),
  );
}

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((fieldPath) => [key, ...fieldPath]),
  ]);
}
