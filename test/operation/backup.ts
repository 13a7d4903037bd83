import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { startBuiltServer } from '../support/builtServer';
import { newCompany } from '../support/company';
import { takeMail } from '../support/mail';
import { tabletFor } from '../support/tablet';

/** Runs a company as far as one signed pickup, then backs it up into `folder` as the manual says. */
export async function backUpSignedJob(folder) {
  const server = await startBuiltServer();
  try {
    const company = await newCompany(server);
    const job = await company.assignedJob();
    const tablet = tabletFor(company.crew, job)
      .arrive()
      .showId()
      .scan()
      .scratch(job.items[0])
      .sign()
      .finish();
    await tablet.send();
    await tablet.uploadAll();
    await takeMail(server.mail, job.customerEmail);

    mkdirSync(folder, { recursive: true });
    execFileSync('pg_dump', [
      '--format=custom',
      '--file',
      join(folder, 'ladewell.dump'),
      server.databaseUrl,
    ]);
    cpSync(server.settings.MEDIA_DIR, join(folder, 'media'), { recursive: true });
  } finally {
    await server.stop();
  }
}
