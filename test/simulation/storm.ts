import { outbox } from '@/services/tables/sync';
import { dice } from './dice.ts';
import { DOCUMENTS } from './documentChecks.ts';
import { closeTheDay } from './fieldActions.ts';
import { IS_LONG, OPS, SEED } from './settings.ts';
import { act, collide, takeTurn, turnOf } from './turns.ts';
import { cutConnections, expectAlive, killServer, moveCustomer, startProcess } from './upsets.ts';

const MOST_ACTIONS_A_TURN = IS_LONG ? 60 : 8;
/** A quick user may run ahead, so that phones and servers seldom wait for each other. */
const ROUNDS_AT_ONCE = IS_LONG ? 4 : 2;
const SERVER_KILLS = Math.max(2, Math.round(OPS / 4000));
const KINDS_OF_FAULT = 13;

export async function countOps(actors) {
  let ops = 0;
  for (const { phone } of actors) ops += await phone.store.db.$count(outbox);
  return ops;
}

function hasTriedEverything({ actors, faults }) {
  const kinds = new Set(actors.flatMap(({ documents }) => documents.map(({ kind }) => kind)));
  return (
    kinds.size === Object.keys(DOCUMENTS).length && Object.keys(faults).length === KINDS_OF_FAULT
  );
}

/** Runs `work` once these actors have finished what they were doing. */
function whenFree(actors, work) {
  const done = Promise.all(actors.map(({ busy }) => busy)).then(work);
  for (const actor of actors) actor.busy = done;
  return done;
}

/** Everyone takes a turn. Gives the number of ops made so far. */
async function startRound(world, round) {
  const supervisors = world.actors.filter(({ role }) => role === 'supervisor');
  if (round % 3 === 2) void whenFree(supervisors, () => collide(world, supervisors));
  const counts = world.actors.map((actor) =>
    whenFree([actor], async () => {
      await takeTurn(world, actor, MOST_ACTIONS_A_TURN);
      return countOps([actor]);
    }),
  );
  return (await Promise.all(counts)).reduce((sum, own) => sum + own);
}

export async function storm(world) {
  const roll = dice(SEED);
  let [ops, kills, successor] = [0, 0, startProcess(world.server)];
  const underWay = [];
  world.isStormy = true;
  for (let round = 0; ops < OPS || kills < SERVER_KILLS || !hasTriedEverything(world); round++) {
    const isKillDue = kills < SERVER_KILLS && ops >= (OPS * (kills + 0.5)) / SERVER_KILLS;
    // Before the round starts, or the phones could be idle by the time of the kill.
    if (isKillDue) await successor;
    underWay.push(startRound(world, round));
    await moveCustomer(world, roll);
    if (isKillDue) {
      await killServer(world, kills++ % 2, await successor);
      if (kills < SERVER_KILLS) successor = startProcess(world.server);
    }
    await (round % 2 ? cutConnections(world) : moveCustomer(world, roll));
    if (underWay.length === ROUNDS_AT_ONCE) ops = await underWay.shift();
  }
  await Promise.all(underWay);
  world.isStormy = false;
  await Promise.all(world.strays);
  world.processes.forEach(expectAlive);
}

/** With the faults over, everyone closes the day and catches up. */
export async function settle(world) {
  const syncAll = () => Promise.all(world.actors.map(({ phone }) => phone.sync()));
  await syncAll();
  for (const actor of world.actors.filter(({ role }) => ['rep', 'driver'].includes(role)))
    await act(turnOf(world, actor), closeTheDay);
  // One phone's last ops can wake another's refused ones, whose files then follow.
  for (let pass = 0; pass < 3; pass++) await syncAll();
}
