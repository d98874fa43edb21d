import { expect, it } from 'vitest';

import { findFigures } from '../../../understanding/parsing/figures';
import { predictAmountRole } from './amountRoleModel';

it.each([
  ['our monthly costs run to 3100', 'expenses'],
  ['social security gives us 2700 a month', 'pension'],
  ['we racked up 4k on the cards', 'debt'],
  ['my uncle left me 9k', 'subject'],
])('predicts the role of the amount in "%s"', (text, role) => {
  expect(predictAmountRole(findFigures(text)[0])).toBe(role);
});
