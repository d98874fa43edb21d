import { expect, it } from 'vitest';

import { configureLanguageModel } from './configure';

const settings = { COACH_MODEL_URL: 'http://localhost:8080/v1', COACH_MODEL_NAME: 'test-model' };

it('returns no model when COACH_MODEL_URL is unset', () => {
  expect(configureLanguageModel({})).toBeNull();
});

it("names the provider after the address's host by default", () => {
  expect(configureLanguageModel(settings)?.providerName).toBe('localhost');
});

it.each([
  ['COACH_MODEL_URL', 'localhost'],
  ['COACH_MODEL_NAME', undefined],
  ['COACH_MODEL_EXTRA_BODY', '{temperature}'],
  ['COACH_MODEL_TIMEOUT_SECONDS', '0'],
])('names %s when its value is %s', (name, value) => {
  expect(() => configureLanguageModel({ ...settings, [name]: value })).toThrow(`${name} is`);
});
