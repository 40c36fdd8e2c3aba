import { expect, test } from 'vitest';
import { runScript } from '../../../test/support/command.ts';

test('the migrations build exactly what the entities describe', async () => {
  const { exitCode, lines } = await runScript(['dev/scripts/serverMigration.ts']);
  expect(exitCode).toBe(0);
  expect(lines).toContain('The migrations match the entities.');
});
