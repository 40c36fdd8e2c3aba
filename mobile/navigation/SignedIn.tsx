import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { FirstSyncScreen } from '@/app/auth/FirstSyncScreen';
import { QueryState } from '@/components/data/QueryState';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { ProfileContext, useSession, type Profile } from '@/context/session';
import { useTelemetry } from '@/context/telemetry';
import { useForeground } from '@/hooks/core/useForeground';
import { useLiveQueryClient, useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useTelemetryUpload } from '@/hooks/core/useTelemetryUpload';
import type { Store } from '@/services/core/store';
import { getLastSync } from '@/services/core/sync/pullPosition';
import { getCompany } from '@/services/entities/settings';
import { findUser } from '@/services/entities/users';
import { findVisitInProgress } from '@/services/entities/visits';
import { moneyFormatter } from '@/utils/format';
import { Navigation } from './Navigation';

type Start = Pick<Profile, 'company'> & {
  user?: Profile['user'];
  openVisitId?: string;
};

async function readStart(store: Store): Promise<Start> {
  return {
    user: await findUser(store, store.userId),
    company: await getCompany(store),
    openVisitId: (await findVisitInProgress(store))?.id,
  };
}

/** Apart from `readStart`, because every sync writes the table that this reads. */
async function readHasSynced(store: Store): Promise<boolean> {
  return Boolean(await getLastSync(store));
}

export function SignedIn(): ReactNode {
  const { database, sync } = useSession();
  const telemetry = useTelemetry();
  useTelemetryUpload();
  useForeground(() => sync.wake());
  return (
    <QueryClientProvider client={useLiveQueryClient(database)}>
      <CrashBoundary onCrash={(error) => telemetry.noteCrash(error)}>
        {(isRecovering) => <WithProfile reopensVisit={!isRecovering} />}
      </CrashBoundary>
    </QueryClientProvider>
  );
}

function WithProfile({ reopensVisit }: { reopensVisit: boolean }): ReactNode {
  const { account } = useSession();
  const query = useLocalQuery(readStart);
  // Reads run in order, so the start is up to date by the time this turns true.
  const synced = useLocalQuery(readHasSynced);
  const { user, company, openVisitId } = query.data ?? {};
  const profile = useMemo<Profile | undefined>(
    () =>
      company && {
        company,
        formatMoney: moneyFormatter(company),
        user: user ?? {
          id: account.userId,
          name: account.name,
          role: account.role,
          territoryIds: [],
        },
      },
    [account, user, company],
  );

  if (!profile) return <QueryState query={query} />;
  if (synced.data === undefined) return <QueryState query={synced} />;
  return (
    <ProfileContext value={profile}>
      {synced.data ? (
        <Navigation openVisitId={reopensVisit ? openVisitId : undefined} />
      ) : (
        <FirstSyncScreen />
      )}
    </ProfileContext>
  );
}
