import { z } from 'zod';
import { isOutOfRoom } from '../errors';
import { bodyOf } from '../files/FileStore';
import type { Parts } from '../parts';

const PATIENCE_MS = 3_000;

/** Each part is "ok" or says what is wrong. */
export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded', 'down']),
  database: z.string(),
  files: z.string(),
  mail: z.string(),
  printer: z.string(),
});
export type Health = z.infer<typeof healthSchema>;

const verdictOn = (probe: Promise<void>, explain: (error?: unknown) => string) =>
  new Promise<string>((give) => {
    const timer = setTimeout(() => give(explain()), PATIENCE_MS);
    void probe
      .then(() => 'ok', explain)
      .then(give)
      .finally(() => clearTimeout(timer));
  });

async function writeAndRemove({ files }: Parts): Promise<void> {
  await files.put('health', bodyOf(Buffer.from('ok')));
  await files.remove('health');
}

export async function checkHealth(parts: Parts): Promise<Health> {
  const [database, files] = await Promise.all([
    verdictOn(parts.database.ping(), () => 'PostgreSQL does not answer.'),
    verdictOn(writeAndRemove(parts), (error) =>
      isOutOfRoom(error) ? 'The disk is full.' : 'Files cannot be stored.',
    ),
  ]);
  const each = {
    database,
    files,
    mail: parts.mailer.trouble() ?? 'ok',
    printer: parts.printer.trouble() ?? 'ok',
  };
  if (database !== 'ok') return { status: 'down', ...each };
  return {
    status: Object.values(each).every((verdict) => verdict === 'ok') ? 'ok' : 'degraded',
    ...each,
  };
}
