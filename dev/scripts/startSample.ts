import { runCommand } from '../../server/src/commands/run-command.ts';
import { loadSample } from './sample/load.ts';

const [serverUrl = `http://127.0.0.1:${process.env.PORT || 3000}`] = process.argv.slice(2);

await runCommand(async () => {
  await fetch(`${serverUrl}/health`).catch(() => {
    throw new Error(`No server answers at ${serverUrl}. Start it with npm run dev.`);
  });
  await loadSample(serverUrl);
  console.log('The sample company is loaded. Sign in with any test login.');
});
