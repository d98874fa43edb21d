import { expect, test } from 'vitest';

import { readDatabaseUrl, readServerSettings } from './serverSettings';

test.each(['abc', '70000', '1.5'])('PORT=%s names the setting and the fix', (port) => {
  expect(() => readServerSettings({ PORT: port })).toThrow(
    'PORT is invalid. Set it to a port from 0 to 65535.',
  );
});

test('DATABASE_URL has no default', () => {
  expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL is not set');
});
