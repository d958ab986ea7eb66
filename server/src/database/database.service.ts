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

export interface Tx extends Sql {
  afterCommit(hook: () => void): void;
}

async function rowsOn<Row>(runner: QueryRunner, statement: Statement, values?: unknown[]) {
  const client: PoolClient = await runner.connect();
  const query = typeof statement === 'string' ? { text: statement } : statement;
  const { rows } = await client.query<Row & object>({ ...query, values });
  return rows;
}

@Injectable()
export class Database implements Sql {
  readonly manager: EntityManager;

  constructor(private readonly dataSource: DataSource) {
    this.manager = dataSource.manager;
  }

  rows<Row>(statement: Statement, values?: unknown[]): Promise<Row[]> {
    return this.withRunner(runner => rowsOn(runner, statement, values));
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
          rows: (statement, values) => rowsOn(runner, statement, values),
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
