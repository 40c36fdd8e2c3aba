import { expect, test } from 'vitest';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();

test('superseding is planned by index even while there are no answers, since the plan is kept', async () => {
  await server.sql('VACUUM ANALYZE answer');
  const SCANS = `SELECT seq_scan FROM pg_stat_xact_user_tables WHERE relname = 'answer'`;

  const [before, , after] = await server.pool.query(
    `${SCANS}; INSERT INTO answer SELECT * FROM answer WHERE false; ${SCANS}`,
  );

  expect(after.rows).toEqual([{ seq_scan: before.rows[0].seq_scan }]);
});
