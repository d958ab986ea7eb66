import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import StreamZip from 'node-stream-zip';

export interface CsvFile {
  name: string;
  stream: NodeJS.ReadableStream;
}

const NOT_DATA = /(^|[/\\])(doc[/\\]|documents[/\\]|user guide[/\\]|\.)/i;

/** Leaves out look-up tables, and the ONS's second copy of its rows, split by area. */
function dataFiles(names: string[]): string[] {
  const data = names.filter(name => /\.csv$/i.test(name) && !NOT_DATA.test(name)).sort();
  const whole = data.filter(name => !/multi_csv/i.test(name));
  return whole.length > 0 ? whole : data;
}

/** The postcode files in a zip, a folder or a single CSV. */
export async function* csvFilesIn(path: string): AsyncGenerator<CsvFile> {
  if ((await stat(path)).isDirectory()) {
    for (const name of dataFiles(await readdir(path, { recursive: true })))
      yield { name, stream: createReadStream(join(path, name)) };
  } else if (/\.zip$/i.test(path)) {
    const zip = new StreamZip.async({ file: path });
    const names = Object.keys(await zip.entries());
    try {
      for (const name of dataFiles(names)) yield { name, stream: await zip.stream(name) };
    } finally {
      await zip.close();
    }
  } else if (/\.csv$/i.test(path)) {
    yield { name: path, stream: createReadStream(path) };
  } else {
    throw new Error(`${path} is not a .zip, a .csv or a folder. Download the CSV edition.`);
  }
}
