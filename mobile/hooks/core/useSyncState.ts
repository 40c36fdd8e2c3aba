import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { Unreachable } from '@/services/core/http';
import type { SyncState } from '@/services/core/sync/SyncEngine';

export function useSyncState(): SyncState {
  return useStore(useSession().sync.state);
}

export function useIsOffline(): boolean {
  return useStore(
    useSession().sync.state,
    ({ isConnected, error }) => !isConnected || error instanceof Unreachable,
  );
}
