import { execSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { PASSWORD, TestUser } from '../support/server.ts';
import { IS_LONG } from './settings.ts';

// What happens to the company and its servers while the phones' requests are under way.

// A long run starts many servers, and a built one starts several times quicker.
if (IS_LONG) execSync('npm run -s build', { stdio: 'inherit' });
const NODE_ARGS = IS_LONG ? ['server/dist/main.js'] : undefined;

export async function signIn({ processes }, login) {
  const user = new TestUser(processes[0].url);
  await user.signIn(login, PASSWORD);
  return user;
}

/** One of the newest, which are those that users are working at. */
export async function moveCustomer(world, roll) {
  const { server, processes, customers, territories } = world;
  const move = { territoryId: roll.pick(territories).id };
  try {
    const admin = new TestUser(roll.pick(processes).url, server.admin.token);
    await admin.update('customer', roll.pick(customers.slice(-24)).id, move);
    // A long run outlasts a token.
    if (world.count('customer moved') % 20 === 0)
      server.admin.token = (await signIn(world, 'admin')).token;
  } catch {
    // The admin meets the same faults as everyone.
  }
}

const CONNECTIONS = `pg_stat_activity WHERE datname = current_database() AND usename = current_user
  AND pid <> pg_backend_pid() AND application_name = ANY($1)`;

async function untilWriting(server, names) {
  for (let tries = 0; tries < 100; tries++) {
    const writing = await server.sql(`SELECT FROM ${CONNECTIONS} AND backend_xid IS NOT NULL`, [
      names,
    ]);
    if (writing.length > 0) return;
    await sleep(5);
  }
}

export async function cutConnections({ server, processes, count }) {
  const names = processes.map(({ name }) => name);
  await untilWriting(server, names);
  await server.sql(`SELECT pg_terminate_backend(pid) FROM ${CONNECTIONS}`, [names]);
  count('connections cut');
}

/** Its name tells its connections from the other processes'. */
export async function startProcess(server) {
  const name = crypto.randomUUID();
  return { ...(await server.addProcess({ PGAPPNAME: name }, NODE_ARGS)), name };
}

export function expectAlive({ pid }) {
  expect(() => process.kill(pid, 0), 'a server dies only when it is killed').not.toThrow();
}

/** Kills one of the two mid-write. Its successor has started beforehand, so that nobody waits. */
export async function killServer({ server, processes, count }, place, successor) {
  const victim = processes[place];
  await untilWriting(server, [victim.name]);
  expectAlive(victim);
  await victim.stop();
  processes[place] = successor;
  count(`${['first', 'second'][place]} server killed`);
}
