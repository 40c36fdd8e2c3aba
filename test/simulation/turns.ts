import { setImmediate as breathe } from 'node:timers/promises';
import { Refusal } from '@shelfround/domain';
import { Unreachable } from '@/services/core/http';
import * as field from './fieldActions.ts';
import * as office from './officeActions.ts';

const weighted = (...pairs) => pairs.flatMap(([weight, action]) => Array(weight).fill(action));

const ACTIONS = {
  rep: weighted(
    [30, field.order],
    [30, field.takeCash],
    [12, field.takeBack],
    [12, field.visit],
    [3, field.tidyUp],
    [1, field.closeTheDay],
    [1, field.addCustomer],
  ),
  driver: weighted(
    [42, field.makeDelivery],
    [14, field.vanSale],
    [14, field.takeCash],
    [12, field.takeBack],
    [3, field.tidyUp],
    [1, field.closeTheDay],
  ),
  supervisor: weighted(
    [16, office.confirmOrCancel],
    [22, office.assign],
    [3, office.judgeReturns],
    [3, office.reverse],
    [2, field.tidyUp],
  ),
  warehouse: weighted(
    [21, office.load],
    [7, office.receiveOrCount],
    [2, office.checkADay],
    [1, field.tidyUp],
  ),
};

/** A user shrugs at a refusal, at no signal and at a dead phone. Anything else is a fault. */
async function attempt(actor, work) {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof Unreachable) && actor.fuse >= 0) throw error;
  }
}

/** What an action is given. It may keep there a list that the user has open. */
export function turnOf(world, actor) {
  return { ...actor, world, store: actor.phone.store, attempt: (work) => attempt(actor, work) };
}

export async function act(turn, action, subject?) {
  turn.documents.push(...((await turn.attempt(() => action(turn, subject))) ?? []));
}

export async function takeTurn(world, actor, mostActions) {
  const { phone, roll } = actor;
  const turn = turnOf(world, actor);
  const death = roll.chance(0.1) && roll.pick(['at work', 'in a sync']);
  if (roll.chance(0.09) && world.count('clock skewed'))
    phone.store.clock.offsetMs = roll.pick([-3600e3, 3600e3, 2e12]);

  if (death === 'at work') actor.fuse = roll.upTo(150);
  for (let left = roll.upTo(mostActions); left > 0 && actor.fuse >= 0; left--) {
    await act(turn, roll.pick(ACTIONS[actor.role]));
    // SQLite answers at once here, so without this no other phone's request would move.
    await breathe();
  }
  if (death === 'in a sync') actor.fuse = roll.upTo(80);
  const isAttending = actor.role === 'supervisor';
  await Promise.all([turn.attempt(() => phone.sync()), isAttending && act(turn, office.attend)]);

  const hasDied = actor.fuse < 0;
  actor.fuse = Infinity;
  if (hasDied && world.count('phone killed')) await phone.restart();
}

/** Both reverse one payment, and then decide the same items, at the same moment. */
export async function collide(world, supervisors) {
  const turns = supervisors.map((actor) => turnOf(world, actor));
  const together = (work) => Promise.all(turns.map(work));
  // Whatever this one sees, the other does too.
  const local = turns.at(-1);

  const payment = await office.somePayment(local);
  if (payment && world.count('reversed at once')) {
    await together((turn) => act(turn, office.reverse, payment));
    await together((turn) => turn.attempt(() => turn.phone.sync()));
  }
  const items = await local.attempt(() => office.someItems(local));
  if (items?.length && world.count('decided at once'))
    await together((turn) => act(turn, office.attend, items));
}
