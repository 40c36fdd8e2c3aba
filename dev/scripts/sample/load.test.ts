import { expect, test } from 'vitest';
import { PASSWORD } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';
import { loadSample } from './load.ts';

const server = await serverForSuite();
const get = (path) => server.admin.call('GET', path);

test('the sample has work at every stage, and loading it again changes nothing', async () => {
  await loadSample(server.url, PASSWORD);

  const statuses = await server.sql('SELECT DISTINCT status FROM "order" ORDER BY 1');
  expect(statuses.map(({ status }) => status)).toEqual([
    'cancelled',
    'confirmed',
    'delivered',
    'partially_delivered',
    'submitted',
  ]);
  expect(Object.values(await get('/reports/empty-shelves/causes'))).not.toContain(0);
  expect((await get('/reports/overdue')).amount).toBeGreaterThan(0);
  const attention = await get('/attention');
  expect(new Set(attention.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(4);
  expect(attention.length).toBeLessThan(12);

  const { cursor } = await server.admin.pull();
  await loadSample(server.url, PASSWORD);
  const { refusedOp: _judgedAfresh, ...changes } = (await server.admin.pull(cursor)).changes;
  expect(changes).toEqual({});
}, 180_000);
