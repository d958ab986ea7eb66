import { Injectable } from '@nestjs/common';
import type { PoolClient, QueryConfig } from 'pg';
import { DataSource, type EntityManager, type QueryRunner } from 'typeorm';

/** With a name, PostgreSQL plans the statement once for each connection. */
type Statement = string | Pick<QueryConfig, 'name' | 'text'>;

/** Somewhere to run queries: the pool, or a transaction. */
export interface Sql {
  manager: EntityManager;
  rows<Row>(statement: Statement, values?: unknown[]): Promise<Row[]>;
}

/**
 * `rows` sends its statement without waiting for earlier replies, and PostgreSQL runs statements in
 * call order, each with a new snapshot. `Promise.all` over single statements saves round trips.
 */
export interface Tx extends Sql {
  afterCommit(hook: () => void): void;
}

async function queryRows<Row>(runner: QueryRunner, statement: Statement, values?: unknown[]) {
  const client: PoolClient = await runner.connect();
  const result = await client.query<Row & object>(statement, values);
  // The driver's callbacks keep `result` reachable until the next major garbage collection.
  // Moving the rows out of it lets a minor collection free them.
  return result.rows.splice(0);
}

@Injectable()
export class Database implements Sql {
  readonly manager: EntityManager;

  constructor(private readonly dataSource: DataSource) {
    this.manager = dataSource.manager;
  }

  rows<Row>(statement: Statement, values?: unknown[]): Promise<Row[]> {
    return this.withRunner(runner => queryRows(runner, statement, values));
  }

  /** Runs a statement that was built with `selectJsonText`. */
  async queryJsonText(statement: Statement, values: unknown[]): Promise<string> {
    const [row] = await this.rows<{ json: string }>(statement, values);
    if (!row) throw new TypeError('Expected statement to return one row, got none');
    return row.json;
  }

  async transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const hooks: (() => void)[] = [];
    const result = await this.withRunner(runner =>
      runner.manager.transaction(manager =>
        work({
          manager,
          rows: (statement, values) => queryRows(runner, statement, values),
          afterCommit: hook => hooks.push(hook),
        }),
      ),
    );
    for (const hook of hooks) hook();
    return result;
  }

  private withRunner<T>(work: (runner: QueryRunner) => Promise<T>): Promise<T> {
    const runner = this.dataSource.createQueryRunner();
    return work(runner).finally(() => runner.release());
  }
}
