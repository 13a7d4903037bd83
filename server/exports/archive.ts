import { Readable } from 'node:stream';
import { isIdImage } from '../../domain/field/media';
import { readCompany } from '../companies/readCompany';
import { readCubeSheet } from '../cubeSheet/readCubeSheet';
import { listCustomers } from '../customers/readCustomers';
import { listEstimates } from '../estimates/readEstimates';
import type { FileStore } from '../files/FileStore';
import type { Slice } from '../http/paging';
import { listJobs, loadJob } from '../jobs/readJobs';
import type { View } from '../writes/work';
import { customersCsv, estimatesCsv, everyPage, jobsCsv, ROWS_A_QUERY } from './listFiles';
import type { ZipEntry } from './zip';

const EARLIEST_DATE = '2000-01-01';

const CONTENTS = `Everything that Ladewell holds for your company, except images of customers' IDs.

customers.csv, estimates.csv, jobs.csv   The lists, for a spreadsheet.
records/company.json                     Details, rates, team, trucks, days off and cube sheet.
records/*.jsonl                          Every record in full, one JSON object a line.
files/job-<number>/                      Photos, signatures and signed PDFs, named by kind and id.
`;

async function* everySlice<Row extends { id: string }>(
  read: (slice: Slice<[id: string]>) => Promise<Row[]>,
) {
  let last: Row | undefined;
  do {
    const rows = await read({ after: last && [last.id], limit: ROWS_A_QUERY });
    yield rows;
    last = rows.at(-1);
  } while (last);
}

async function* jsonLines<Row>(
  batches: AsyncIterable<Row[]>,
  whole = async (row: Row): Promise<unknown> => row,
) {
  for await (const rows of batches) {
    for (const row of rows) yield `${JSON.stringify(await whole(row))}\n`;
  }
}

async function* companyJson(view: View) {
  const { stores, user } = view;
  const company = {
    ...(await readCompany(view)),
    team: await stores.users.list(user.companyId),
    trucks: await stores.trucks.list(user.companyId),
    timeOff: await stores.timeOff.list(user.companyId, EARLIEST_DATE),
    cubeSheet: await readCubeSheet(view),
  };
  yield JSON.stringify(company, null, 2);
}

const text = (name: string, content: string | AsyncIterable<Buffer | string>): ZipEntry => ({
  name,
  stream: Readable.from(content, { objectMode: false }),
});

async function* mediaEntries({ stores, user }: View, files: FileStore): AsyncGenerator<ZipEntry> {
  const missing: string[] = [];
  for await (const rows of everySlice((slice) =>
    stores.media.listOfCompany(user.companyId, slice),
  )) {
    for (const { id, jobNumber, kind, contentType, storageKey, createdAt } of rows) {
      if (isIdImage(kind)) continue;
      const extension = contentType.replace(/.*\//, '').replace('jpeg', 'jpg');
      const name = `files/job-${jobNumber}/${kind}-${id}.${extension}`;
      const file = await files.open(storageKey);
      // Pictures and PDFs are compressed already.
      if (file) yield { name, stream: file.stream, compress: false, mtime: new Date(createdAt) };
      else missing.push(name);
    }
  }
  if (missing.length > 0) yield text('missing-from-storage.txt', missing.join('\n'));
}

export async function* archiveEntries(view: View, files: FileStore): AsyncGenerator<ZipEntry> {
  const wholeJob = ({ id }: { id: string }) => loadJob(view.stores, view.user.companyId, id);
  yield text('README.txt', CONTENTS);
  yield text('customers.csv', customersCsv(view));
  yield text('estimates.csv', estimatesCsv(view));
  yield text('jobs.csv', jobsCsv(view));
  yield text('records/company.json', companyJson(view));
  yield text('records/customers.jsonl', jsonLines(everyPage(listCustomers, view, {})));
  yield text('records/estimates.jsonl', jsonLines(everyPage(listEstimates, view, {})));
  yield text('records/jobs.jsonl', jsonLines(everyPage(listJobs, view, {}), wholeJob));
  yield text(
    'records/log.jsonl',
    jsonLines(everySlice((slice) => view.stores.audit.list(view.user.companyId, undefined, slice))),
  );
  yield* mediaEntries(view, files);
}
