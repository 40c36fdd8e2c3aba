import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '@/context/device';
import {
  lastAccount,
  signIn,
  signOut,
  type Account,
  type SignInValues,
} from '@/services/core/account';
import { openSession, type Session } from '@/services/core/session';

export type AccountState =
  | { phase: 'starting' }
  | { phase: 'broken'; error: unknown }
  | { phase: 'signedOut'; last: Account | null; wasEnded: boolean }
  | { phase: 'signedIn'; session: Session & { signOut(): Promise<void> } };

type AccountControl = {
  state: AccountState;
  signIn(values: SignInValues): Promise<void>;
  resume(): Promise<void>;
};

/** Opens the last user's data at start, with no need of signal or the secure store. */
export function useAccount(): AccountControl {
  const device = useDevice();
  const [state, setState] = useState<AccountState>({ phase: 'starting' });

  const enter = useCallback(
    async (account: Account) => {
      let leaving: Promise<void> | undefined;
      async function leave(wasEnded: boolean): Promise<void> {
        setState({ phase: 'starting' });
        await Promise.allSettled([session.close().finally(() => signOut(device, account))]);
        setState({ phase: 'signedOut', last: account, wasEnded });
      }
      const session = await openSession(device, account, () => void (leaving ??= leave(true)));
      setState({
        phase: 'signedIn',
        session: { ...session, signOut: () => (leaving ??= leave(false)) },
      });
      session.sync.start();
    },
    [device],
  );

  const resume = useCallback(
    () =>
      lastAccount(device)
        .then((last) =>
          last?.isSignedIn ? enter(last) : setState({ phase: 'signedOut', last, wasEnded: false }),
        )
        .catch((error: unknown) => setState({ phase: 'broken', error })),
    [device, enter],
  );
  useEffect(() => void resume(), [resume]);

  return { state, resume, signIn: async (values) => enter(await signIn(device, values)) };
}
