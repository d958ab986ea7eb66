import Papa from 'papaparse';
import type { CsvFile } from './download';
import { isHeading, layoutOf, readRow, type Layout, type PostcodeRow } from './layouts';

/** Hands each of a file's rows to `take`. A fault is thrown with the file's name and the line. */
export async function readRows({ name, stream }: CsvFile, take: (row: PostcodeRow) => void) {
  let layout: Layout | undefined;
  let line = 0;

  function step({ data: cells, errors: [fault] }: Papa.ParseStepResult<string[]>) {
    line++;
    if (cells.every(cell => cell.trim() === '')) return;
    if (fault?.type === 'Quotes') throw new Error(fault.message);
    layout ??= layoutOf(cells);
    if (!isHeading(layout, cells)) take(readRow(layout, cells));
  }

  await new Promise((complete, reject) =>
    Papa.parse(stream.setEncoding('utf8'), {
      newline: '\n',
      beforeFirstChunk: text => text.replace(Papa.BYTE_ORDER_MARK, ''),
      step,
      complete,
      error: (cause: Error) =>
        reject(new Error(`${name}, line ${line}: ${cause.message}`, { cause })),
    }),
  );
}
