import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  credentialsSchema,
  opSchema,
  parseOrRefuse,
  pullSchema,
  pushSchema,
  refreshSchema,
  Refusal,
  type ErrorBody,
  type PushReply,
  type PushRequest,
} from '@shelfround/domain';
import * as z from 'zod';
import { TEST_TERRITORY } from '../testLogins.ts';
import { FAKE_USERS, FakeAccounts } from './accounts.ts';
import { FakeMedia } from './media.ts';
import { FakeRecords } from './records.ts';

const HEADERS = {
  'content-type': 'application/json',
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, content-type',
};

const switchesSchema = z
  .strictObject({
    delayMs: z.coerce.number().min(0).max(600_000),
    offline: z.stringbool(),
    refuse: z.stringbool(),
  })
  .partial();

function toErrorBody(error: unknown): ErrorBody {
  const { status, code, message } =
    error instanceof Refusal ? error : new Refusal('invalid', String(error), 400);
  return { statusCode: status, code, message };
}

/** Sign-in, sync and media in memory, with no scopes and no business rules. */
export async function startFakeServer(port: number): Promise<{ url: string; stop(): void }> {
  const switches = { delayMs: 0, offline: false, refuse: false };
  const accounts = new FakeAccounts();
  const records = new FakeRecords();
  const media = new FakeMedia(records);
  const updatedAt = new Date().toISOString();
  records.save('territory', TEST_TERRITORY.id, { ...TEST_TERRITORY, updatedAt });
  for (const { login, ...user } of FAKE_USERS)
    records.save('user', user.id, { ...user, updatedAt });

  function push({ ops, epoch }: PushRequest): PushReply {
    if (epoch && epoch !== records.epoch)
      throw new Refusal('epoch_changed', 'The fake server was started again.', 409);
    return {
      results: parseOrRefuse(opSchema.array(), ops).map((op) => records.push(op, switches.refuse)),
    };
  }

  async function answer(request: IncomingMessage): Promise<unknown> {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const route = `${request.method} ${pathname}`;
    const query = Object.fromEntries(searchParams);
    const body = async <T>(schema: z.ZodType<T>): Promise<T> =>
      parseOrRefuse(schema, await json(request));

    if (request.method === 'OPTIONS') return {};
    if (route === 'POST /switches')
      return Object.assign(switches, parseOrRefuse(switchesSchema, query));
    await sleep(switches.delayMs);
    if (switches.offline) return void request.socket.destroy();

    if (route === 'POST /auth/login') return accounts.signIn(await body(credentialsSchema));
    if (route === 'POST /auth/refresh') return accounts.refresh(await body(refreshSchema));
    if (route === 'POST /auth/logout') return {};
    accounts.check(request.headers.authorization);
    if (route === 'GET /sync') return records.pull(parseOrRefuse(pullSchema, query));
    if (route === 'POST /sync/ops') return push(await body(pushSchema));
    if (route === 'POST /media') return media.upload(request, switches.refuse);
    if (route.startsWith('GET /media/')) return media.download(basename(pathname));
    throw new Refusal('not_found', 'This needs the real server.', 404);
  }

  const server = createServer((request, response) => {
    const reply = (status: number, body: unknown): unknown =>
      response.writeHead(status, HEADERS).end(JSON.stringify(body));
    const replyFile = async (file: Blob): Promise<unknown> =>
      response
        .writeHead(200, {
          ...HEADERS,
          'content-type': file.type,
          'content-disposition': 'attachment',
        })
        .end(Buffer.from(await file.arrayBuffer()));
    answer(request).then(
      (body) => (body instanceof Blob ? replyFile(body) : reply(200, body)),
      (error: unknown) => {
        const body = toErrorBody(error);
        reply(body.statusCode, body);
      },
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
