import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@shelfround/domain';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../support/server.ts';
import { serverForSuite } from '../support/suite.ts';
import { ACTIONS } from './actions.ts';
import {
  countOps,
  expectBooksToAddUp,
  expectEachAcceptedMove,
  expectEachDocumentOnce,
  expectPhoneToEqualItsView,
} from './checks.ts';
import { dice } from './dice.ts';
import { buildWorld } from './world.ts';

const OPS = Number(process.env.SIMULATION_OPS ?? 800);
const SEED = process.env.SIMULATION_SEED ?? '1';
const MOST_ACTIONS_A_TURN = OPS > 10_000 ? 60 : 8;

process.env.LOG_LEVEL = 'silent';
const server = await serverForSuite();

async function takeTurn(world, actor) {
  const { phone, roll } = actor;
  if (roll.chance(0.06)) actor.fuse = roll.upTo(150);
  if (roll.chance(0.06) && world.count('clock skewed'))
    phone.store.clock.offsetMs = roll.pick([-3600e3, 3600e3, 2e12]);

  for (let left = roll.upTo(MOST_ACTIONS_A_TURN); left > 0; left--) {
    try {
      actor.documents.push(
        ...((await roll.pick(ACTIONS[actor.role])({ ...actor, world, store: phone.store })) ?? []),
      );
    } catch (error) {
      if (!(error instanceof Refusal) && actor.fuse >= 0) throw error;
    }
  }
  await phone.sync().catch(() => undefined);

  const hasDied = actor.fuse < 0;
  actor.fuse = Infinity;
  if (hasDied && world.count('phone killed')) await phone.restart();
}

/** Strikes while the phones' requests are under way. */
async function upsetServers(world, roll, round) {
  const { id } = roll.pick(world.customers);
  await server.admin.update('customer', id, { territoryId: roll.pick(world.territories).id }).then(
    () => world.count('customer moved'),
    () => undefined,
  );

  for (let tries = 0; tries < 100; tries++) {
    const writing = await server.sql(
      'SELECT FROM pg_stat_activity WHERE datname = current_database() AND backend_xid IS NOT NULL',
    );
    if (writing.length > 0) break;
    await sleep(5);
  }
  if (round % 3 === 1 && world.count('connections cut')) {
    await server.sql(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
    );
  }
  if (round % 12 === 2 && world.count('server killed')) {
    await world.second.stop();
    world.second = await server.addProcess();
  }
}

test(
  'under every fault, no document is lost or doubled, the books add up, and each phone equals its view',
  { timeout: 300_000 + OPS * 30 },
  async () => {
    const world = await buildWorld(server, SEED);
    onTestFinished(() => Promise.all(world.actors.map(({ phone }) => phone.stop())));
    const roll = dice(SEED);

    world.isStormy = true;
    for (let round = 0; (await countOps(world)) < OPS; round++) {
      if (round % 50 === 49) await server.admin.signIn('admin', PASSWORD).catch(() => undefined);
      await Promise.all([
        upsetServers(world, roll, round),
        ...world.actors.map((actor) => takeTurn(world, actor)),
      ]);
    }
    world.isStormy = false;
    await Promise.all(world.strays);
    // One phone's last ops can wake another's refused ones.
    for (let pass = 0; pass < 3; pass++) for (const { phone } of world.actors) await phone.sync();

    await expectEachDocumentOnce(world);
    await expectEachAcceptedMove(world);
    await expectBooksToAddUp(world);
    for (const actor of world.actors) {
      await actor.user.signIn(actor.user.login, PASSWORD);
      await expectPhoneToEqualItsView(actor);
    }
    expect(Object.keys(world.faults)).toHaveLength(10);
    expect(
      new Set(world.actors.flatMap(({ documents }) => documents.map(([kind]) => kind))).size,
    ).toBe(5);
    if (process.env.SIMULATION_OPS)
      console.log(
        await countOps(world),
        'ops',
        world.faults,
        await server.sql('SELECT code, status, count(*) FROM refused_op GROUP BY 1, 2'),
      );
  },
);
