import { isOffice, OFFICE, ROLES, taskSchema, type Task } from '@shelfround/domain';
import {
  CUSTOMER_SCOPE,
  requireAssignable,
  requireCustomer,
  requireOwner,
} from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope, type Scope } from '../sync/scopes.ts';
import { requireTeamMember } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { TaskEntity } from './task.entity.ts';

/** A task with no customer reaches the supervisors of its assignee. */
const ASSIGNEE_TERRITORIES: Scope = {
  sql: `ARRAY(SELECT 'territory:' || unnest(u."territoryIds") FROM "user" u
    WHERE u.id = r."assigneeId" AND r."customerId" IS NULL)`,
};

export const taskSync: RecordType<Task> = {
  name: 'task',
  entity: TaskEntity,
  schema: taskSchema,
  scopes: [CUSTOMER_SCOPE, ASSIGNEE_TERRITORIES, userScope('assigneeId'), userScope()],
  pulledBy: OFFICE,
  closedWhen: `r.status = 'done'`,
  writes: {
    roles: { create: ROLES, update: ROLES, delete: OFFICE },
    serverFields({ caller, payload, stored }) {
      if (!stored) return { userId: caller.id };
      const { status = stored.status } = payload;
      // Work that was done stands, whatever was edited meanwhile. Reopening is a plain edit.
      const isDoneLate =
        stored.status === 'open' && status === 'done' && payload.updatedAt < stored.updatedAt;
      return {
        ...(isOffice(caller) && !isDoneLate ? { userId: stored.userId } : stored),
        status,
        updatedAt: isDoneLate ? stored.updatedAt : payload.updatedAt,
      };
    },
    async authorize({ assigneeId, customerId }, op) {
      requireOwner(op, assigneeId);
      const isOwn = op.stored?.assigneeId === op.caller.id && op.stored.customerId === customerId;
      if (customerId && !isOwn) await requireCustomer(op, customerId);
      if (customerId && assigneeId !== op.stored?.assigneeId)
        await requireAssignable(op, assigneeId, customerId);
      if (!customerId && assigneeId !== op.caller.id)
        requireTeamMember(op.caller, await op.need(UserEntity, assigneeId));
    },
  },
};
