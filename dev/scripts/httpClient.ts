import type {
  ErrorBody,
  Fields,
  Op,
  OpKind,
  OpResult,
  PushReply,
  Tokens,
} from '@shelfround/domain';

export type Reply<T> = { status: number; body: T };

/** An op, with the id and time that a phone would give it. */
export function makeOp(entity: string, op: OpKind, payload: Fields): Op {
  return {
    id: crypto.randomUUID(),
    entity,
    op,
    payload: { updatedAt: new Date().toISOString(), ...payload },
  };
}

/** The public API, as scripts and tests call it. */
export class HttpClient {
  readonly url: string;
  token: string;

  constructor(url: string, token = '') {
    this.url = url;
    this.token = token;
  }

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    return fetch(this.url + path, {
      ...init,
      headers: { authorization: `Bearer ${this.token}`, ...init.headers },
    });
  }

  /** Gives the reply whatever its status. */
  async send<T>(method: string, path: string, body?: unknown): Promise<Reply<T>> {
    const content =
      body === undefined || body instanceof FormData
        ? { body }
        : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.fetch(path, { method, ...content });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: (await (isJson ? response.json() : response.text())) as T,
    };
  }

  /** Gives the body, or throws the server's error. */
  async call<T>(method: string, path: string, body?: unknown): Promise<T> {
    const reply = await this.send<T & ErrorBody>(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${reply.body.message}`);
    return reply.body;
  }

  async signIn(login: string, password: string): Promise<Tokens> {
    const tokens = await this.call<Tokens>('POST', '/auth/login', { login, password });
    this.token = tokens.accessToken;
    return tokens;
  }

  async push(...ops: Op[]): Promise<OpResult[]> {
    return (await this.call<PushReply>('POST', '/sync/ops', { ops })).results;
  }

  /** Pushes any number of ops, and throws if one is not taken. */
  async apply(ops: Op[]): Promise<void> {
    for (let start = 0; start < ops.length; start += 1000) {
      const results = await this.push(...ops.slice(start, start + 1000));
      const index = results.findIndex(({ status }) => status !== 200);
      if (index >= 0) throw new Error(`${ops[start + index]?.entity}: ${results[index]?.message}`);
    }
  }
}
