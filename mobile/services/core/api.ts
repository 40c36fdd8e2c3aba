import { Refusal, tokensSchema, type AccessClaims, type Tokens } from '@shelfround/domain';
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import type { KeyValueStore } from '../device/preferences';
import type { Clock } from './clock';
import { Unreachable, type Http, type HttpRequest } from './http';

export const TOKENS_KEY = 'tokens';

export type QueryValues = Record<string, string | number | boolean | null | undefined>;

export function withQuery(path: string, values: QueryValues = {}): string {
  const pairs = Object.entries(values).flatMap(([key, value]) =>
    value === undefined || value === null ? [] : [[key, String(value)]],
  );
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs).toString()}` : path;
}

export async function requestTokens(http: Http, path: string, body: unknown): Promise<Tokens> {
  const tokens = tokensSchema.safeParse(await http.request({ method: 'POST', path, body })).data;
  if (!tokens) throw new Unreachable('foreign');
  return tokens;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

/** The server, as the signed-in user. */
export class Api {
  private tokens: Tokens | undefined;
  private readonly refreshing = new Mutex();

  constructor(
    private readonly http: Http,
    private readonly secrets: KeyValueStore,
    private readonly clock: Clock,
    private readonly onSessionEnded: () => void,
  ) {}

  get<T>(path: string, query?: QueryValues): Promise<T> {
    return this.request({ method: 'GET', path: withQuery(path, query) });
  }

  post<T>(path: string, body: unknown): Promise<T> {
    return this.request({ method: 'POST', path, body });
  }

  async request<T>(request: HttpRequest<T>): Promise<T> {
    const sendWith = ({ accessToken }: Tokens): Promise<T> =>
      this.http.request({ ...request, token: accessToken });
    try {
      const tokens = await this.currentTokens();
      if (!this.hasExpired(tokens)) {
        try {
          return await sendWith(tokens);
        } catch (error) {
          if (!isUnauthorized(error)) throw error;
        }
      }
      return await sendWith(await this.refresh(tokens));
    } catch (error) {
      if (isUnauthorized(error)) this.onSessionEnded();
      throw error;
    }
  }

  private hasExpired({ accessToken }: Tokens): boolean {
    return jwtDecode<AccessClaims>(accessToken).exp * 1000 <= Date.parse(this.clock.now());
  }

  /** A store that throws (a locked phone) fails only this request. An empty one ends the session. */
  private async currentTokens(): Promise<Tokens> {
    const saved =
      this.tokens ??
      (JSON.parse((await this.secrets.getItem(TOKENS_KEY)) ?? 'null') as Tokens | null);
    if (!saved) throw new Refusal('unauthorized', 'Your session has ended. Sign in again.', 401);
    return (this.tokens ??= saved);
  }

  private refresh(stale: Tokens): Promise<Tokens> {
    return this.refreshing.runExclusive(async () => {
      if (this.tokens && this.tokens !== stale) return this.tokens;
      const fresh = await requestTokens(this.http, '/auth/refresh', {
        refreshToken: stale.refreshToken,
      });
      // Saved before it is used: using it is what retires the token that is saved now.
      await this.secrets.setItem(TOKENS_KEY, JSON.stringify(fresh));
      return (this.tokens = fresh);
    });
  }
}
