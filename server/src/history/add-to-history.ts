import type { HistoryEntry } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import { HistoryEntryEntity } from './history-entry.entity.ts';

/** Call it in the transaction that makes the change. */
export async function addToHistory(
  manager: EntityManager,
  actor: Caller | null,
  action: HistoryEntry['action'],
  subject: string,
  changes: HistoryEntry['changes'] = {},
): Promise<void> {
  await manager.insert(HistoryEntryEntity, {
    actorId: actor?.id,
    actorName: actor?.name,
    action,
    subject,
    changes,
  });
}
