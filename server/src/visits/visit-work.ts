import {
  forbidden,
  id,
  parseOrRefuse,
  SELLERS,
  type Fields,
  type VisitWork,
  isVisitOpen,
} from '@shelfround/domain';
import { Index } from 'typeorm';
import * as z from 'zod';
import { requireCustomer, requireOwner } from '../customers/customer-access.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import {
  CoordinateColumn,
  InstantColumn,
  LastingReferenceColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { cappedTime } from '../sync/push/decide.ts';
import type { OpContext } from '../sync/record-type.ts';
import { UserEntity } from '../users/user.entity.ts';
import { VisitEntity } from './visit.entity.ts';

/** A record made during a visit. Reports look these up by store and by time. */
@Index(['customerId', 'createdAt'])
export abstract class VisitWorkEntity extends RecordEntity implements VisitWork {
  @Index() @ReferenceColumn(() => VisitEntity) visitId!: string;
  @LastingReferenceColumn(() => CustomerEntity) customerId!: string;
  @LastingReferenceColumn(() => UserEntity) userId!: string;
  @Index() @InstantColumn() createdAt!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}

const withVisitId = z.object({ visitId: id });

/** The write rules that all such records share. */
export const VISIT_WORK = {
  roles: { create: SELLERS, update: SELLERS },

  async serverFields(op: OpContext): Promise<Fields> {
    const { caller, payload, stored } = op;
    if (stored) return {};
    const { customerId } = await op.need(VisitEntity, parseOrRefuse(withVisitId, payload).visitId);
    const createdAt = payload.createdAt ? cappedTime(payload, 'createdAt') : payload.updatedAt;
    return { customerId, userId: caller.id, createdAt };
  },

  async authorize({ visitId, customerId, userId }: VisitWork, op: OpContext): Promise<void> {
    if (userId !== op.caller.id) throw forbidden('Only its author can change this.');
    const visit = await op.need(VisitEntity, visitId);
    requireOwner(op, visit.userId);
    // Whoever is inside a store can finish there, even if it has moved meanwhile.
    if (visit.userId !== op.caller.id || !isVisitOpen(visit)) await requireCustomer(op, customerId);
  },
};
