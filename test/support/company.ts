import { groupBy } from '@shelfround/domain';
import { makeRecord, minutesAgo } from './records.ts';
import { SAMPLES, VAN_STOCK } from './samples.ts';
import { makeOp } from './server.ts';
import { question } from './shelf.ts';

/**
 * One user of each role, by its letter, in a region. Each has three sites at which work is done:
 * their own and a colleague's, at a store in a district of that region, and one far outside it.
 */
export async function addCompany(server) {
  const { admin } = server;
  const ops = [];
  const add = (entity, fields?) =>
    ops[ops.push(makeOp(entity, 'create', makeRecord(entity, fields))) - 1].payload;

  const [region, elsewhere] = [add('territory'), add('territory')];
  const district = add('territory', { parentId: region.id });
  await admin.apply(ops.splice(0));
  const staff = (territory, ...roles) =>
    Promise.all(roles.map((role) => server.addUser(role, [territory])));
  const [R, D, W, S] = await staff(region, 'rep', 'driver', 'warehouse', 'supervisor');

  const product = add('product');
  const assortment = add('assortment', { name: 'Core range' });
  add('assortmentItem', {
    assortmentId: assortment.id,
    productId: product.id,
    status: 'mandatory',
  });
  function addStocked(kind, holder?) {
    const location = add('location', {
      code: `L${ops.length}`,
      name: kind,
      kind,
      userId: holder?.id,
    });
    add('stockMove', {
      type: 'adjust',
      to: location.id,
      productId: product.id,
      qty: VAN_STOCK,
      updatedAt: minutesAgo(60),
    });
    return location;
  }
  const shared = {
    admin,
    product,
    assortment,
    warehouse: addStocked('warehouse'),
    monitoring: add('monitoring', {
      name: 'Shelf',
      questions: [question('On shelf', 'bool', { availability: true })],
    }),
    slots: [0, 0.5].map((x) => ({ id: `s${x}`, productId: product.id, x, y: 0, w: 0.5, h: 1 })),
  };

  async function addSite(territory) {
    const [rep, driver] = await staff(territory, 'rep', 'driver');
    const customer = add('customer', { territoryId: territory.id, assortmentId: assortment.id });
    return {
      ...shared,
      territory,
      customer,
      user: rep,
      seller: rep,
      driver,
      van: addStocked('van', rep),
    };
  }
  const [near, far] = [await addSite(district), await addSite(elsewhere)];
  const users = { R, D, W, S, A: admin };
  const sites = Object.entries(users).map(([letter, user]) => {
    const own = { ...near, user, van: addStocked('van', user) };
    // A clerk sells nothing and only a driver delivers, so that work stays the colleague's.
    if (user !== W) own.seller = user;
    if (user === D) own.driver = user;
    return [letter, [own, near, far]];
  });
  await admin.apply(ops);
  return { users, near, far, sites: Object.fromEntries(sites) };
}

/** Drafts sample records at a site, with all that they need. Nothing is sent before `sendDrafts`. */
export function draftAt(site) {
  const draft = {
    ...site,
    steps: [],
    lastSteps: [],
    send(user, entity, kind, payload, status = 200) {
      const op = makeOp(entity, kind, payload);
      draft.steps.push({ user, op, status });
      return op;
    },
    finish: (step) => draft.lastSteps.push(step),
    /** A create's payload. */
    fresh: (entity, more?) => makeRecord(entity, { ...SAMPLES[entity].fields?.(draft), ...more }),
    /** A record that the server will hold. */
    stored(entity, more?) {
      const { arises, by = 'admin' } = SAMPLES[entity];
      return (
        arises?.(draft) ?? draft.send(site[by], entity, 'create', draft.fresh(entity, more)).payload
      );
    },
    change(entity) {
      const { change } = SAMPLES[entity];
      return typeof change === 'function' ? change(draft) : change;
    },
  };
  return draft;
}

/** Pushes each `{user, op}` in one request a user, and sets its `result`. */
export async function pushAll(steps) {
  for (const [user, own] of groupBy(steps, (step) => step.user)) {
    const results = await user.push(...own.map(({ op }) => op));
    own.forEach((step, at) => (step.result = results[at]));
  }
}

/** Sends the first step of every draft, then the second, and so on. */
export async function sendDrafts(drafts) {
  for (let at = 0; drafts.some(({ steps }) => steps[at]); at++) {
    const round = drafts.flatMap(({ steps }) => steps[at] ?? []);
    await pushAll(round);
    const wrong = round.find(({ result, status }) => result.status !== status);
    if (wrong) throw new Error(`${wrong.op.entity}: ${wrong.result.message}`);
  }
  for (const step of drafts.flatMap(({ lastSteps }) => lastSteps)) await step();
}
