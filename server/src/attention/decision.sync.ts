import { decisionSchema, type Decision } from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { DecisionEntity } from './decision.entity.ts';

export const decisionSync: RecordType<Decision> = {
  name: 'decision',
  entity: DecisionEntity,
  schema: decisionSchema,
  scopes: [userScope(), userScope('deciderId')],
  closedWhen: 'true',
};
