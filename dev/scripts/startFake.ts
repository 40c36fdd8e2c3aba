import { startFakeServer } from './fakeServer/server.ts';
import { serveApp } from './serveApp.ts';

await serveApp(async (port) => {
  const { url } = await startFakeServer(port);
  return { url, note: `Switches  curl -X POST '${url}/switches?delayMs=0&offline=off&refuse=off'` };
});
