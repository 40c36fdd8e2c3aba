import type { Decision } from '@shelfround/domain';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { t } from '@/locales';
import type { Store } from '../core/store';
import { decisions } from '../tables/decisions';
import { users } from '../tables/users';

export type ShownDecision = Decision & { deciderName: string | null };

/** The office's latest decisions about one record, or else about this user's work. */
export function listDecisions(
  { db, userId }: Store,
  { recordId, limit }: { recordId?: string; limit: number },
): Promise<ShownDecision[]> {
  return db
    .select({ ...getTableColumns(decisions), deciderName: users.name })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.deciderId))
    .where(recordId ? eq(decisions.recordId, recordId) : eq(decisions.userId, userId))
    .orderBy(desc(decisions.updatedAt))
    .limit(limit);
}

export function describeDecision({ action, deciderName, note }: ShownDecision): string {
  const text = t('attention.decidedBy', {
    done: t(`attention.actions.${action}.done`),
    name: deciderName ?? t('attention.office'),
  });
  return note ? t('attention.withWords', { text, words: note }) : text;
}
