import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { FirstSyncScreen } from '@/app/auth/FirstSyncScreen';
import { QueryState } from '@/components/data/QueryState';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { ProfileContext, useSession, type Profile } from '@/context/session';
import { useTelemetry } from '@/context/telemetry';
import { useForeground } from '@/hooks/core/useForeground';
import { useLiveQueryClient, useLocalQuery, useOpeningQuery } from '@/hooks/core/useLocalQuery';
import { useTelemetryUpload } from '@/hooks/core/useTelemetryUpload';
import type { Store } from '@/services/core/store';
import { getLastSync } from '@/services/core/sync/pullPosition';
import { getCompany } from '@/services/entities/settings';
import { findUser } from '@/services/entities/users';
import { findVisitInProgress } from '@/services/entities/visits';
import { moneyFormatter } from '@/utils/format';
import { Navigation } from './Navigation';

async function readProfile(store: Store): Promise<Partial<Profile>> {
  return { user: await findUser(store, store.userId), company: await getCompany(store) };
}

/** Null during the first sync, when no index is there yet to find a visit by. */
async function readStart(store: Store): Promise<{ openVisitId?: string } | null> {
  if (!(await getLastSync(store))) return null;
  return { openVisitId: (await findVisitInProgress(store))?.id };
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
  const query = useLocalQuery(readProfile);
  // Reads run in order, so the profile is up to date by the time this is.
  const start = useOpeningQuery(readStart);
  const { user, company } = query.data ?? {};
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
  if (start.data === undefined) return <QueryState query={start} />;
  return (
    <ProfileContext value={profile}>
      {start.data ? (
        <Navigation openVisitId={reopensVisit ? start.data.openVisitId : undefined} />
      ) : (
        <FirstSyncScreen />
      )}
    </ProfileContext>
  );
}
