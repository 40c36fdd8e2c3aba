import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hash } from '@node-rs/argon2';
import pg from 'pg';
import { HttpClient, makeOp } from '../../dev/scripts/httpClient.ts';
import { createScratchDatabase, dropDatabase } from '../../dev/scripts/postgres.ts';
import { spawnServer } from '../../dev/scripts/serverProcess.ts';
import { makeRecord } from './records.ts';

export { makeOp };

export const PASSWORD = 'correct horse battery';

/** A signed-in user of the API. */
export class TestUser extends HttpClient {
  id;
  login;
  name;
  tokens;

  /** Creates a record through sync, and gives it as it was sent. */
  async create(entity, fields = {}) {
    const record = makeRecord(entity, fields);
    await this.apply([makeOp(entity, 'create', record)]);
    return record;
  }

  update(entity, id, fields) {
    return this.apply([makeOp(entity, 'update', { id, ...fields })]);
  }

  set(key, value) {
    return this.apply([makeOp('setting', 'update', { key, value: String(value) })]);
  }

  /** Pushes one op and gives its result, taken or not. */
  async attempt(entity, op, fields) {
    const [result] = await this.push(
      makeOp(entity, op, op === 'create' ? makeRecord(entity, fields) : fields),
    );
    return result;
  }

  /** Pulls every page from a cursor, joined into one. */
  async pull(since?, limit = 2000) {
    const all = { changes: {}, removed: {} };
    for (;;) {
      const page = await this.call(
        'GET',
        `/sync?${new URLSearchParams({ limit, ...(since && { since }) })}`,
      );
      for (const part of ['changes', 'removed']) {
        for (const [entity, items] of Object.entries(page[part]))
          (all[part][entity] ??= []).push(...items);
      }
      if (!page.more) return { ...page, ...all };
      since = page.cursor;
    }
  }

  /** The records of one entity that this user's phone would hold. */
  async records(entity) {
    const { changes } = await this.pull();
    return [
      ...new Map(
        (changes[entity] ?? []).map((record) => [record.id ?? record.key, record]),
      ).values(),
    ];
  }

  async record(entity, id) {
    return (await this.records(entity)).find((record) => record.id === id);
  }
}

/** The real server, as its own process, on a scratch database with one admin. */
export async function startServer() {
  const env = {
    DATABASE_URL: await createScratchDatabase(),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'shelfround-media-')),
    PORT: '0',
  };
  const processes = [await spawnServer(env)];
  const { url } = processes[0];
  const pool = new pg.Pool({ connectionString: env.DATABASE_URL }).on('error', () => undefined);
  const sql = async (text, values?) => (await pool.query(text, values)).rows;

  async function signIn({ id, login, name }) {
    const user = Object.assign(new TestUser(url), { id, login, name });
    user.tokens = await user.signIn(login, PASSWORD);
    return user;
  }

  const [adminRow] = await sql(
    `INSERT INTO "user" (id, login, name, role, active, "passwordHash", "territoryIds", "updatedAt")
     VALUES ($1, 'admin', 'Ada Admin', 'admin', true, $2, '{}', now()) RETURNING *`,
    [randomUUID(), await hash(PASSWORD)],
  );
  const admin = await signIn(adminRow);

  async function addUser(role, territories = [], name?) {
    const login = `${role}-${randomUUID().slice(0, 8)}`;
    const territoryIds = territories.map(({ id }) => id);
    return signIn(
      await admin.call('POST', '/users', {
        login,
        password: PASSWORD,
        name: name ?? login,
        role,
        territoryIds,
      }),
    );
  }

  return {
    url,
    env,
    processes,
    pool,
    sql,
    admin,
    addUser,

    /** A territory of its own with a rep, a supervisor and a store, so that tests do not meet. */
    async addTeam() {
      const territory = await admin.create('territory');
      return {
        territory,
        rep: await addUser('rep', [territory]),
        supervisor: await addUser('supervisor', [territory]),
        customer: await admin.create('customer', { territoryId: territory.id }),
        product: await admin.create('product'),
      };
    },

    /** One more server process on the same database. */
    async addProcess(settings = {}, nodeArgs?) {
      const added = await spawnServer({ ...env, ...settings }, nodeArgs);
      processes.push(added);
      return added;
    },

    /** Kills the server, and starts it again at the same address once `whileDown` is done. */
    async restart(whileDown?) {
      await processes[0].stop();
      await whileDown?.();
      processes[0] = await spawnServer({ ...env, PORT: new URL(url).port });
    },

    async stop() {
      await Promise.all([pool.end(), ...processes.map((child) => child.stop())]);
      await dropDatabase(env.DATABASE_URL);
      await rm(env.MEDIA_DIR, { recursive: true });
    },
  };
}
