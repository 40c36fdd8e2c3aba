import { expect, test } from 'vitest';
import { bundleFaults } from './bundleFaults.ts';
import { TEST_PASSWORD } from './testLogins.ts';

test("a clean bundle passes, whatever its libraries' folders are called", () => {
  const sources = [
    '/mobile/index.ts',
    '/mobile/services/device/sqlite.ts',
    '/node_modules/a/dev/b.js',
  ];
  expect(bundleFaults(Buffer.from('code'), sources)).toEqual([]);
});

test('a stand-in, a test helper, the test password and the wrong entry are each named', () => {
  const sources = ['/dev/standIns/secrets.ts', '/test/support/records.ts'];
  expect(bundleFaults(Buffer.from(`a${TEST_PASSWORD}b`), sources)).toEqual([
    'holds /dev/standIns/secrets.ts',
    'holds /test/support/records.ts',
    'holds the test password',
    'lacks the shipping entry',
  ]);
});
