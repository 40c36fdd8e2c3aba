import { userSchema, type User } from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { UserEntity } from './user.entity.ts';

export const userSync: RecordType<User> = {
  name: 'user',
  entity: UserEntity,
  schema: userSchema,
  scopes: [COMPANY],
};
