import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { strFromU8, unzipSync } from 'fflate';
import pLimit from 'p-limit';
import type { Cells } from '../../domain/customerImport/layout';
import { LIMITS } from '../../domain/limits';
import { Obstacle } from './Obstacle';

export interface Sheet {
  name: string;
  rows: Cells[];
}

const MOST_UNPACKED_BYTES = 15 * LIMITS.importBytes;
const MOST_MEMORY_MB = 1024;

// The library parses a sheet in one go, which on the server's own thread would hold up every
// request for seconds. A worker takes JavaScript, whether or not the server has been compiled.
// `data` is undefined for a chart sheet.
const WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const library = require(workerData.library);
  const text = (cell) => (cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell?.toString()) ?? '';
  (library.default ?? library)(Buffer.from(workerData.bytes)).then((sheets) =>
    parentPort.postMessage(
      sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: data.map((row) => row.map(text)) })),
    ),
  );`;

const oneAtATime = pLimit(1);

function unpackedSize(zip: Buffer): number {
  let bytes = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      bytes += originalSize;
      return false;
    },
  });
  return bytes;
}

/** The library returns sheets in the workbook's order, but does not say which are hidden. */
function removeHiddenSheets(zip: Buffer, sheets: Sheet[]): Sheet[] {
  const [workbookXml] = Object.values(
    unzipSync(zip, { filter: ({ name }) => name === 'xl/workbook.xml' }),
  );
  const sheetTags = (workbookXml && strFromU8(workbookXml).match(/<(\w+:)?sheet\s[^<]*/g)) ?? [];
  return sheets.filter((_, index) => !/state="(very)?hidden"/i.test(sheetTags[index] ?? ''));
}

export const readWorkbook = (bytes: Buffer): Promise<Sheet[]> =>
  oneAtATime(async () => {
    if (unpackedSize(bytes) > MOST_UNPACKED_BYTES) {
      throw new Obstacle('importTooManyRows', { max: LIMITS.importRows });
    }
    const worker = new Worker(WORKER, {
      eval: true,
      execArgv: [],
      workerData: { library: require.resolve('read-excel-file/node'), bytes },
      resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
    });
    const [sheets] = await once(worker, 'message');
    return removeHiddenSheets(bytes, sheets as Sheet[]);
  }).catch((error: unknown) => {
    throw error instanceof Obstacle ? error : new Obstacle('importUnreadable');
  });
