import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Summed over all phones as it arrives, so that no row is any one person's. */
@Entity('telemetry_count')
export class TelemetryCountEntity {
  @PrimaryColumn('date') day!: string;
  @PrimaryColumn('text') appVersion!: string;
  @PrimaryColumn('text') platform!: string;
  @PrimaryColumn('text') screen!: string;
  @PrimaryColumn('text') error!: string;
  @PrimaryColumn('jsonb') frames!: string[];
  @Column('bigint') count!: string;
}
