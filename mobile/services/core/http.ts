import { errorBodySchema, Refusal } from '@shelfround/domain';

export const TIMEOUT_MS = 45_000;

/** No verdict came: there was no reply, the reply was not our server's, or the server asked to wait. */
export class Unreachable extends Error {
  constructor(readonly reason: 'noReply' | 'foreign' | 'busy') {
    super(reason);
  }
}

/** 401, 408 and 429 say nothing about what was sent. */
export function isVerdict(status: number): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

export type HttpRequest<T = unknown> = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** A form, JSON text, or a value to send as JSON. */
  body?: unknown;
  token?: string;
  timeoutMs?: number;
  /** Reads a successful reply. By default it is JSON. */
  read?(response: Response): Promise<T>;
};

async function readJson<T>(response: Response): Promise<T> {
  // A shop's Wi-Fi portal answers with a page of its own, under any status.
  if (!response.headers.get('content-type')?.includes('json')) throw new Unreachable('foreign');
  return (await response.json()) as T;
}

async function readError(response: Response): Promise<Error> {
  if (response.status >= 500) return new Unreachable('busy');
  const body = errorBodySchema.safeParse(await readJson(response)).data;
  return body ? new Refusal(body.code, body.message, response.status) : new Unreachable('foreign');
}

/** Requests to one server. Each rejects with the server's `Refusal`, or with `Unreachable`. */
export class Http {
  private readonly underWay = new Set<AbortController>();
  private isClosed = false;

  constructor(
    private readonly send: typeof fetch,
    private readonly serverUrl: string,
  ) {}

  async request<T>({
    method,
    path,
    body,
    token,
    timeoutMs = TIMEOUT_MS,
    read = readJson,
  }: HttpRequest<T>): Promise<T> {
    const { send } = this;
    const isJson = body !== undefined && !(body instanceof FormData);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    this.underWay.add(controller);
    if (this.isClosed) controller.abort();
    try {
      const response = await send(this.serverUrl + path, {
        method,
        signal: controller.signal,
        headers: {
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: (isJson && typeof body !== 'string' ? JSON.stringify(body) : body) as
          BodyInit | undefined,
      });
      if (!response.ok) throw await readError(response);
      return response.status === 204 ? ({} as T) : await read(response);
    } catch (error) {
      throw error instanceof Refusal || error instanceof Unreachable
        ? error
        : new Unreachable('noReply');
    } finally {
      clearTimeout(timer);
      this.underWay.delete(controller);
    }
  }

  /** Ends the requests under way, and fails any later one. */
  close(): void {
    this.isClosed = true;
    this.underWay.forEach((controller) => controller.abort());
  }
}
