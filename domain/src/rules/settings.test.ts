import { expect, test } from 'vitest';
import { readCompany } from './settings.ts';

const read = (values) =>
  readCompany(Object.entries(values).map(([key, value]) => ({ key, value })));

test('an empty system has working settings', () => {
  expect(read({})).toMatchObject({
    allowPause: true,
    proximityRadiusM: 200,
    timeZone: 'UTC',
    invoicing: 'app',
    digits: 2,
  });
});

test('settings are read from their stored text', () => {
  expect(read({ allowPause: 'false', proximityRadiusM: '75', currency: 'jpy' })).toMatchObject({
    allowPause: false,
    proximityRadiusM: 75,
    currency: 'JPY',
    digits: 0,
  });
});

test.each([
  ['allowPause', 'perhaps'],
  ['proximityRadiusM', '0'],
  ['currency', '€'],
  ['timeZone', 'Madrid'],
])('%s = %s is refused by name', (key, value) => {
  expect(() => read({ [key]: value })).toThrow(key);
});
