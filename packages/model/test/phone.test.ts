import * as v from 'valibot';
import { expect, test } from 'vitest';
import { phone } from '../src/fields';
import { formatPhone, normalizePhone } from '../src/phone';

test.each([
  ['06 39 98 01 23', 'FR', '+33639980123'],
  ['06.39.98.01.23', 'FR', '+33639980123'],
  ['0033 6 39 98 01 23', 'US', '+33639980123'],
  ['\u202a+33 6 39 98 01 23\u202c', 'US', '+33639980123'],
  ['+44 (0)20 7946 0123 ext. 12', 'FR', '+442079460123;ext=12'],
  ['(905) 555-1234', 'CA', '+19055551234'],
])(
  '%s with %s chosen is %s, and survives being shown and saved again',
  (typed, country, stored) => {
    expect(normalizePhone(typed, country)).toBe(stored);
    expect(v.is(phone, stored)).toBe(true);
    expect(normalizePhone(formatPhone(stored), 'JP')).toBe(stored);
  },
);

test.each(['06 39', 'ask at the desk', '+999 1234567'])('%s is no number', (typed) => {
  expect(normalizePhone(typed, 'FR')).toBeNull();
});
