import type { HandoverFields } from '@shelfround/domain';
import { Column } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { LocationEntity } from '../stock/location.entity.ts';

/** Shared by deliveries and orders, since a van sale is an order that delivers itself. */
export abstract class HandoverColumns extends RecordEntity implements HandoverFields {
  @ReferenceColumn(() => LocationEntity, { nullable: true }) vanId!: string | null;
  @Column('uuid', { nullable: true }) invoiceId!: string | null;
  @Column('text', { nullable: true }) invoiceNumber!: string | null;
  @Column('date', { nullable: true }) invoiceDate!: string | null;
}
