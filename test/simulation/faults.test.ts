import { onTestFinished, test } from 'vitest';
import { serverForSuite } from '../support/suite.ts';
import { expectBooksToAddUp } from './bookChecks.ts';
import {
  expectEachDeclaredOnce,
  expectEachDocumentOnce,
  expectEachFigureAsEntered,
  listAccepted,
} from './documentChecks.ts';
import { OPS, SEED } from './settings.ts';
import { countOps, settle, storm } from './storm.ts';
import { expectPhoneToEqualItsView } from './viewChecks.ts';
import { buildWorld } from './world.ts';

process.env.LOG_LEVEL = 'silent';
const server = await serverForSuite();

test(
  'under every fault, no document is lost or doubled, the books add up, and each phone equals its view',
  { timeout: 300_000 + OPS * 30 },
  async () => {
    const world = await buildWorld(server, SEED);
    onTestFinished(() => Promise.all(world.actors.map(({ phone }) => phone.stop())));
    await storm(world);
    await settle(world);
    if (process.env.SIMULATION_OPS) {
      console.log(await countOps(world.actors), 'ops', world.faults);
      console.table(
        await server.sql('SELECT action, count(*) FROM decision GROUP BY 1 ORDER BY 1'),
      );
      console.table(
        await server.sql(
          'SELECT code, status, count(*) FROM refused_op GROUP BY 1, 2 ORDER BY 1, 2',
        ),
      );
    }

    await expectBooksToAddUp(world);
    await expectEachDocumentOnce(world);
    const accepted = await listAccepted(world);
    await expectEachFigureAsEntered(world, accepted);
    await expectEachDeclaredOnce(world, accepted);
    for (const actor of world.actors) await expectPhoneToEqualItsView(world, actor);
  },
);
