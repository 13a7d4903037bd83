import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import Papa from 'papaparse';
import { headerScore, ROWS_SAMPLED, type Cells } from '../../domain/customerImport/layout';
import type { ImportOptions } from '../../domain/customerImport/report';
import { LIMITS } from '../../domain/limits';
import { Obstacle } from './Obstacle';

// The comma is last, and so loses a tie, because names and addresses hold commas of their own.
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_CHARACTERS = 256 * 1024;
/** Blank rows do not count toward the limit, and a spreadsheet can save this many of them. */
const MOST_LINES = 2 ** 20 + 1;

async function readText(path: string, encoding: string): Promise<string> {
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  const pieces = Readable.from(Readable.toWeb(createReadStream(path)).pipeThrough(decoder));
  const text = await pieces.toArray().then(
    (all) => all.join(''),
    () => undefined,
  );
  if (text === undefined || text.includes('\0')) {
    throw new Obstacle('importEncoding', { encoding: encoding.toUpperCase() });
  }
  return text;
}

/** Papa Parse's own guess goes by the first lines, which a title above the header throws off. */
function dialectOf(text: string) {
  const tries = DELIMITERS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(text.slice(0, CHUNK_CHARACTERS), {
      delimiter,
      preview: ROWS_SAMPLED,
    });
    const split = data.filter((cells) => cells.length > 1).length;
    // Splitting at \n also serves a file that mixes it with \r\n, since cells are trimmed.
    const newline = meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const);
    return { delimiter, newline, header: Math.max(0, ...data.map(headerScore)), split };
  });
  const { delimiter, newline } = tries.reduce((best, next) =>
    (next.header - best.header || next.split - best.split) > 0 ? next : best,
  );
  return { delimiter, newline };
}

/** People type a space after a comma, and Papa Parse then takes an opening quote for plain text. */
const withoutSpaceBeforeQuotes = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(^|[${delimiter}\r\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');

/** Reads a CSV or its like a piece at a time, letting other requests through in between. */
export async function readDelimited(
  path: string,
  encoding: ImportOptions['encoding'],
): Promise<Cells[]> {
  const text = (await readText(path, encoding)).trimEnd();
  const dialect = dialectOf(text);
  const rows: Cells[] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, dialect.delimiter), {
      ...dialect,
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // An error in a row that the chunk cut short is none: that row is read again with the next.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        if (broken)
          return reject(new Obstacle('importQuote', { row: rows.length + (broken.row ?? 0) + 1 }));
        for (const cells of data) rows.push(cells);
        if (rows.length > MOST_LINES)
          return reject(new Obstacle('importTooManyRows', { max: LIMITS.importRows }));
        setImmediate(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });
}
