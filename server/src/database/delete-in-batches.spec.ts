import { expect, test } from 'vitest';
import { useServer } from '../../test/harness';
import { Database } from './database.service';
import { deleteInBatches } from './delete-in-batches';

const server = useServer();

test('a backlog of several batches is deleted, and other rows are kept', async () => {
  await server.sql('CREATE TABLE numbers AS SELECT generate_series(1, 2502) AS value');

  await deleteInBatches(server.get(Database), 'numbers', 'value > $1', [2]);

  const remainingRows = await server.sql('SELECT value FROM numbers ORDER BY value');
  expect(remainingRows).toEqual([{ value: 1 }, { value: 2 }]);
});
