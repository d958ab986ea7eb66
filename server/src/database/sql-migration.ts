import type { MigrationInterface, QueryRunner } from 'typeorm';

export abstract class SqlMigration implements MigrationInterface {
  abstract name: string;
  abstract apply: string;
  abstract revert: string;

  async up(runner: QueryRunner) {
    await runner.query(this.apply);
  }

  async down(runner: QueryRunner) {
    await runner.query(this.revert);
  }
}
