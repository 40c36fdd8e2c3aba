import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lastAccount, signIn, signOut } from '@/services/core/account';
import { listUnsent } from '@/services/core/outbox/status';
import { openSession } from '@/services/core/session';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import { SYNCED_TABLES } from '@/services/tables';
import { filesIn } from '../fakes/files.ts';
import { memoryStore, sqliteIn } from '../fakes/storage.ts';
import { PASSWORD } from './server.ts';

// Faults for `phone.intercept`. Each is given a way to really send the request, and its options.

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropReply(send) {
  await (await send()).arrayBuffer();
  return dropRequest();
}

/** A shop's Wi-Fi portal. */
export function answerHtml(status) {
  return () =>
    new Response('<h1>Welcome</h1>', { status, headers: { 'content-type': 'text/html' } });
}

export async function hang(_send, { signal }) {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** The app's real services, with no screen. It syncs only when told, or after `session.sync.start()`. */
class Phone {
  device;
  /** Undefined while the app would show Sign-in. */
  session;
  /** The path of every request made, whether or not it got through. */
  requests = [];
  /** Holds its databases and its documents. */
  folder;
  #isOnline = true;
  #watchers = new Set();
  #faults = [];
  #leaving;

  constructor(folder, parts) {
    this.folder = folder;
    this.device = {
      fetch: (url, init) => this.#fetch(url, init),
      files: filesIn(join(folder, 'documents')),
      network: {
        watch: (listener) => {
          this.#watchers.add(listener);
          listener(this.#isOnline);
          return () => this.#watchers.delete(listener);
        },
      },
      newId: () => randomUUID(),
      preferences: memoryStore(),
      secrets: memoryStore(),
      sqlite: sqliteIn(folder),
      ...parts,
    };
  }

  /** What entity services take. A restart makes a new one. */
  get store() {
    return this.session.store;
  }

  async signIn({ url, login }, password = PASSWORD) {
    await this.#enter(await signIn(this.device, { serverUrl: url, login, password }));
  }

  async signOut() {
    const { session } = this;
    this.session = undefined;
    await session.close();
    await signOut(this.device, session.account);
  }

  /** Ends the app, cutting off any request under way, and opens it on the same files. */
  async restart() {
    await this.session.close();
    await this.#enter(await lastAccount(this.device));
  }

  /** One whole attempt. Throws what made it fail. */
  async sync() {
    const { sync } = this.session;
    await sync.syncNow();
    await this.#leaving;
    const { error } = sync.state.getState();
    if (error) throw error;
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.#watchers.forEach((listener) => listener(isOnline));
  }

  /** The next requests to this path meet these faults, one each. */
  intercept(path, ...faults) {
    this.#faults.push(...faults.map((fault) => ({ path, fault })));
  }

  /** Every row that the phone holds of one entity. */
  records(entity) {
    return this.store.db.select().from(SYNCED_TABLES.find(({ name }) => name === entity).table);
  }

  async record(entity, id) {
    return (await this.records(entity)).find((record) => record.id === id);
  }

  /** The statements that make its tables and indexes. */
  schema() {
    return this.store.db.raw('select sql from sqlite_master order by 1', []);
  }

  /** Failed ops, then queued ones. */
  unsent() {
    return listUnsent(this.store, { limit: -1 });
  }

  async submitOrder(customer, lines) {
    await saveDraft(this.store, { ...(await getDraft(this.store, customer.id)), lines });
    return submitDraft(this.store, customer.id);
  }

  async stop() {
    await this.session?.close();
    await rm(this.folder, { recursive: true });
  }

  async #enter(account) {
    this.#leaving = undefined;
    this.session = await openSession(
      this.device,
      account,
      () => (this.#leaving ??= this.signOut()),
    );
  }

  async #fetch(url, init) {
    const { pathname } = new URL(url);
    this.requests.push(pathname);
    if (!this.#isOnline) return dropRequest();
    const send = () => fetch(url, init);
    const index = this.#faults.findIndex(({ path }) => path === pathname);
    return index < 0 ? send() : this.#faults.splice(index, 1)[0].fault(send, init);
  }
}

export async function newPhone(parts = {}) {
  return new Phone(await mkdtemp(join(tmpdir(), 'shelfround-phone-')), parts);
}

/** A phone signed in as `user`, before its first sync. `parts` add to its device or replace some of it. */
export async function startPhone(user, parts = {}) {
  const phone = await newPhone(parts);
  await phone.signIn(user);
  return phone;
}
