import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Migrations only go forward: undoing one would drop what users have stored since. */
export abstract class ForwardMigration implements MigrationInterface {
  abstract statements: string[];

  async up(runner: QueryRunner): Promise<void> {
    for (const statement of this.statements) await runner.query(statement);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('Restore a backup to go back.'));
  }
}
