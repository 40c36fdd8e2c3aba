import { addTestLogins } from './addTestLogins.ts';
import { databaseUrl, ensureDatabase } from './postgres.ts';
import { serveApp } from './serveApp.ts';
import { spawnServer } from './serverProcess.ts';

await serveApp(async (port) => {
  const database = databaseUrl();
  await ensureDatabase(database);
  const server = await spawnServer({ DATABASE_URL: database, PORT: String(port) });
  await addTestLogins(server.url, database);
  return server;
});
