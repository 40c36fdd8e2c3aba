import {
  Refusal,
  type AccessClaims,
  type Credentials,
  type RefreshRequest,
  type Tokens,
} from '@shelfround/domain';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';

const TOKEN_SECONDS = 15 * 60;

/** The ids are fixed, so that a phone stays signed in when the fake starts again. */
export const FAKE_USERS = TEST_LOGINS.map((user, index) => ({
  ...user,
  id: `00000000-0000-4000-8000-00000000000${index}`,
  active: true,
}));

function sessionEnded(): Refusal {
  return new Refusal('unauthorized', 'Your session has ended. Sign in again.', 401);
}

export class FakeAccounts {
  private readonly accessTokens = new Set<string>();

  signIn({ login, password }: Credentials): Tokens {
    const user = FAKE_USERS.find((candidate) => candidate.login === login);
    if (!user || password !== TEST_PASSWORD)
      throw new Refusal('wrong_credentials', 'Wrong login or password.', 401);
    return this.refresh({
      refreshToken: `${user.id} ${crypto.randomUUID().slice(0, 5).toUpperCase()}`,
    });
  }

  refresh({ refreshToken }: RefreshRequest): Tokens {
    const [userId, prefix] = refreshToken.split(' ');
    const user = FAKE_USERS.find(({ id }) => id === userId);
    if (!user || !prefix) throw sessionEnded();
    const exp = Math.floor(Date.now() / 1000) + TOKEN_SECONDS;
    const claims: AccessClaims = {
      sub: user.id,
      sid: prefix,
      role: user.role,
      name: user.name,
      exp,
    };
    const accessToken = [{ alg: 'none' }, claims]
      .map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`)
      .join('');
    this.accessTokens.add(accessToken);
    return { accessToken, refreshToken, prefix };
  }

  check(authorization = ''): void {
    if (!this.accessTokens.has(authorization.replace('Bearer ', ''))) throw sessionEnded();
  }
}
