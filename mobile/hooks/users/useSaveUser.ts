import type { UserChange } from '@shelfround/domain';
import { useSession } from '@/context/session';

/** Users are kept on the server alone. With no id it adds one. */
export function useSaveUser(): (id: string | undefined, fields: UserChange) => Promise<void> {
  const { api, sync } = useSession();
  return async (id, body) => {
    // A territory that was made a moment ago may still be in the outbox.
    if (body.territoryIds) await sync.syncNow();
    await (id
      ? api.request({ method: 'PATCH', path: `/users/${id}`, body })
      : api.post('/users', body));
    sync.wake();
  };
}
