import { checkGoal, OFFICE, targetSchema, type Target } from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { requireTeamMember, TEAM_SCOPE } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { TargetEntity } from './target.entity.ts';

export const targetSync: RecordType<Target> = {
  name: 'target',
  entity: TargetEntity,
  schema: targetSchema,
  scopes: [userScope(), TEAM_SCOPE],
  pulledBy: OFFICE,
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    authorize: async ({ userId }, op) =>
      requireTeamMember(op.caller, await op.need(UserEntity, userId)),
    apply: checkGoal,
  },
};
