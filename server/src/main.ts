// First, so that every schema is compiled on its first use.
import 'zod/compile';
import { runCommand } from './commands/run-command.ts';
import { readConfig } from './config.ts';
import { createApp } from './create-app.ts';

await runCommand(async () => {
  const config = readConfig();
  const app = await createApp(config);
  await app.enableShutdownHooks().listen(config.PORT, config.HOST);
  console.log(`Shelfround is listening on ${await app.getUrl()}`);
});
