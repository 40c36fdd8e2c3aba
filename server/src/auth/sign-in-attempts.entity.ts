import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Failed sign-ins, counted in the database so that all server processes share the count. */
@Entity('sign_in_attempts')
export class SignInAttemptsEntity {
  @PrimaryColumn('text') login!: string;
  @PrimaryColumn('text') address!: string;
  @Column('integer') count!: number;
  @InstantColumn() expiresAt!: string;
}
