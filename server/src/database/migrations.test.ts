import { expect, test } from 'vitest';
import { runScript } from '../../../test/support/command.ts';

test('the migrations build exactly what the entities describe', async () => {
  expect(await runScript(['dev/scripts/serverMigration.ts'])).toEqual({
    exitCode: 0,
    lines: ['The migrations match the entities.'],
  });
});
