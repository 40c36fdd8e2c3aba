import type { Task } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('task')
export class TaskEntity extends RecordEntity implements Task {
  @Index() @ReferenceColumn(() => CustomerEntity, { nullable: true }) customerId!: string | null;
  @Index() @ReferenceColumn(() => UserEntity) assigneeId!: string;
  @ReferenceColumn(() => UserEntity, { nullable: true }) userId!: string | null;
  @Column('text') title!: string;
  @Column('date') dueDate!: string;
  @Column('text') status!: Task['status'];
}
