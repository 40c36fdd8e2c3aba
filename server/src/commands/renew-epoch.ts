import { randomUUID } from 'node:crypto';
import { readDatabaseUrl } from '../config.ts';
import { openDatabase } from '../database/data-source.ts';
import { SyncClockEntity } from '../sync/log/sync-clock.entity.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const database = await openDatabase(readDatabaseUrl());
  await database.manager.updateAll(SyncClockEntity, { epoch: randomUUID() });
  await database.destroy();
  console.log('Renewed the epoch. Phones will send their recent work again, then pull afresh.');
});
