import type { AccessClaims, Role, Tokens } from '@shelfround/domain';
import { jwtDecode } from 'jwt-decode';
import type { Device } from '../device';
import { requestTokens, TOKENS_KEY } from './api';
import { Http } from './http';

const ACCOUNT_KEY = 'account';
const INSTALLATION_KEY = 'installation';

/** Who last signed in here. It holds no secret, so the app can open on a locked or offline phone. */
export type Account = {
  serverUrl: string;
  login: string;
  userId: string;
  name: string;
  role: Role;
  prefix: string;
  isSignedIn: boolean;
};

export type SignInValues = { serverUrl: string; login: string; password: string };

export async function lastAccount({ preferences }: Device): Promise<Account | null> {
  return JSON.parse((await preferences.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null;
}

async function saveAccount({ preferences }: Device, account: Account): Promise<Account> {
  await preferences.setItem(ACCOUNT_KEY, JSON.stringify(account));
  return account;
}

/**
 * Kept in both stores. A reinstall wipes one and a backup carries only the other; either way the
 * document counters cannot be trusted, and a new id gets a new prefix.
 */
async function installationIdOf({ preferences, secrets, newId }: Device): Promise<string> {
  const saved = await preferences.getItem(INSTALLATION_KEY);
  if (saved && saved === (await secrets.getItem(INSTALLATION_KEY))) return saved;
  const id = newId();
  await secrets.setItem(INSTALLATION_KEY, id);
  await preferences.setItem(INSTALLATION_KEY, id);
  return id;
}

export async function signIn(
  device: Device,
  { serverUrl, login, password }: SignInValues,
): Promise<Account> {
  const credentials = {
    login,
    password,
    installationId: await installationIdOf(device),
    deviceName: device.name?.slice(0, 100),
  };
  const tokens = await requestTokens(new Http(device.fetch, serverUrl), '/auth/login', credentials);
  const { sub: userId, name, role } = jwtDecode<AccessClaims>(tokens.accessToken);
  await device.secrets.setItem(TOKENS_KEY, JSON.stringify(tokens));
  return saveAccount(device, {
    serverUrl,
    login,
    userId,
    name,
    role,
    prefix: tokens.prefix,
    isSignedIn: true,
  });
}

/** Forgets the tokens. The user's database stays, with whatever is unsent in it. */
export async function signOut(device: Device, account: Account): Promise<Account> {
  const signedOut = await saveAccount(device, { ...account, isSignedIn: false });
  const saved = await device.secrets.getItem(TOKENS_KEY);
  await device.secrets.removeItem(TOKENS_KEY);
  if (saved) {
    const body = { refreshToken: (JSON.parse(saved) as Tokens).refreshToken };
    // With no signal the session is left to expire: nobody holds its token any more.
    new Http(device.fetch, account.serverUrl)
      .request({ method: 'POST', path: '/auth/logout', body })
      .catch(() => undefined);
  }
  return signedOut;
}
