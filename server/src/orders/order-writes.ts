import type { Tx } from '../database/database.service';
import { OrderEntity } from './entities/order.entity';

// TypeORM builds, and PostgreSQL then plans, each of its statements afresh. That costs a tenth of
// a checkout, so orders are written by statements prepared once from the entity's own metadata.

type Row = Partial<OrderEntity> & Pick<OrderEntity, 'id'>;

const TEMPLATES = {
  insert: (columns: string, values: string) => `INSERT INTO orders (${columns}) ${values}`,
  update: (columns: string, values: string) =>
    `UPDATE orders SET (${columns}) = (${values}) WHERE id = $2`,
};

const prepared = new Map<string, { name: string; text: string }>();

function statementFor(tx: Tx, verb: keyof typeof TEMPLATES, values: Partial<OrderEntity>) {
  const shape = [verb, ...Object.keys(values)].join();
  const known = prepared.get(shape);
  if (known) return known;

  const { metadata } = tx.manager.getRepository(OrderEntity);
  const columns = metadata.columns.filter(column => column.propertyName in values);
  const fields = columns.map(column => `"${column.propertyName}" ${column.type}`);
  const text = TEMPLATES[verb](
    columns.map(column => column.databaseName).join(),
    `SELECT * FROM jsonb_to_record($1) AS given (${fields.join()})`,
  );
  const statement = { name: `write-order-${prepared.size}`, text };
  prepared.set(shape, statement);
  return statement;
}

export const insertOrder = (tx: Tx, row: Row) => tx.rows(statementFor(tx, 'insert', row), [row]);

export const updateOrder = (tx: Tx, id: string, values: Partial<OrderEntity>) =>
  tx.rows(statementFor(tx, 'update', values), [values, id]);
