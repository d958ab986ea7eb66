import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import type { CsvFile } from './download';
import { isHeading, layoutOf, readRow, type Layout, type PostcodeRow } from './layouts';

/** Hands each of a file's rows to `take`. A fault is thrown with the file's name and the line. */
export async function readRows({ name, stream }: CsvFile, take: (row: PostcodeRow) => void) {
  let layout: Layout | undefined;
  const parser = parse({
    bom: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: cells => {
      layout ??= layoutOf(cells);
      if (!isHeading(layout, cells)) take(readRow(layout, cells));
      return null;
    },
  });
  await pipeline(stream, parser.resume()).catch((cause: Error) => {
    throw new Error(`${name}, line ${parser.info.lines}: ${cause.message}`, { cause });
  });
}
