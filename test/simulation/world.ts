import { setTimeout as sleep } from 'node:timers/promises';
import { nameIn } from '../../dev/scripts/postgres.ts';
import { dropReply, dropRequest, startPhone } from '../support/phone.ts';
import { minutesAgo } from '../support/records.ts';
import { question } from '../support/shelf.ts';
import { dice } from './dice.ts';
import { startProcess } from './upsets.ts';

/** Sends each request to either server process and, while the storm lasts, mistreats about a third. */
function roughNetwork(world, roll) {
  return (url, init) => {
    const send = (signal = init.signal) =>
      fetch(url.replace(world.server.url, roll.pick(world.processes).url), { ...init, signal });
    const stray = (ms) =>
      world.strays.push(
        sleep(ms)
          .then(() => dropReply(() => send(null)))
          .catch(() => undefined),
      );
    if (!world.isStormy || roll.chance(0.68)) return send();

    const fault = roll.pick([
      'request dropped',
      'reply dropped',
      'request repeated',
      'request late',
      'reply slow',
    ]);
    world.count(fault);
    if (fault === 'reply dropped') return dropReply(send);
    if (fault === 'reply slow') return send().then((reply) => sleep(roll.upTo(80), reply));
    if (fault !== 'request dropped') stray(fault === 'request late' ? roll.upTo(500) : 0);
    return fault === 'request repeated' ? send() : dropRequest();
  };
}

/** Once the fuse is lit, the app dies at that statement: its database is closed with no commit or rollback. */
function fitFuse(actor) {
  const { sqlite } = actor.phone.device;
  actor.phone.device.sqlite = {
    async open(name) {
      const connection = await sqlite.open(name);
      async function query(sql, params) {
        if (actor.fuse-- === 0) await connection.close();
        // The app dies but the power stays on, and all phones would queue for one thread's disk flushes.
        return connection.query(sql.replace(/^(PRAGMA synchronous) = FULL/, '$1 = OFF'), params);
      }
      return { ...connection, query };
    },
  };
}

export async function buildWorld(server, seed) {
  const { admin } = server;
  // PostgreSQL itself is never killed, so waiting for its disk would prove nothing.
  await server.sql(
    `ALTER DATABASE ${nameIn(server.env.DATABASE_URL)} SET synchronous_commit = off`,
  );
  const second = startProcess(server);
  const several = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
  const territories = await several(3, () => admin.create('territory'));
  let stores = 0;
  /** The newest sorts first. */
  const nextStoreName = () => `Store ${999_999 - stores++}`;
  const world = {
    server,
    /** Those that take requests. */
    processes: [{ ...server.processes[0], name: '' }],
    nextStoreName,
    question: question('Facings', 'number'),
    territories,
    products: await several(4, (index) =>
      admin.create('product', { price: [0.1, 1.005, 4.35, 12][index] }),
    ),
    customers: await several(24, (index) =>
      admin.create('customer', { name: nextStoreName(), territoryId: territories[index % 3].id }),
    ),
    warehouse: await admin.create('location', { code: 'W', name: 'Warehouse', kind: 'warehouse' }),
    vans: [],
    actors: [],
    strays: [],
    faults: {},
    isStormy: false,
    count: (fault) => (world.faults[fault] = (world.faults[fault] ?? 0) + 1),
  };
  await admin.create('monitoring', { name: 'Shelf', questions: [world.question] });
  for (const { id } of world.customers)
    await admin.create('invoice', { customerId: id, amount: 35.6 });
  for (const { id } of world.products)
    await admin.create('stockMove', {
      type: 'adjust',
      to: world.warehouse.id,
      productId: id,
      qty: 60,
      updatedAt: minutesAgo(600),
    });

  const [north, south, west] = territories;
  const staff = [
    ['rep', north],
    ['rep', north, south],
    ['rep', south],
    ['rep', west],
    ['driver', north, south],
    ['driver', south, west],
    ['driver', west, north],
    ['supervisor', ...territories],
    ['supervisor', north],
    ['warehouse'],
    ['warehouse'],
  ];
  for (const [index, [role, ...held]] of staff.entries()) {
    const user = await server.addUser(role, held);
    if (role === 'driver')
      world.vans.push(
        await admin.create('location', {
          code: `V${index}`,
          name: `Van ${index}`,
          kind: 'van',
          userId: user.id,
        }),
      );
    const phone = await startPhone(user, {
      fetch: roughNetwork(world, dice(`${seed} network ${index}`)),
    });
    const actor = {
      role,
      user,
      phone,
      territories: held,
      roll: dice(`${seed} ${index}`),
      fuse: Infinity,
      documents: [],
      discarded: [],
    };
    fitFuse(actor);
    await phone.restart();
    world.actors.push(actor);
  }
  for (const { phone } of world.actors) await phone.sync();
  world.processes.push(await second);
  return world;
}
