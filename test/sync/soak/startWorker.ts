import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { build } from 'esbuild';

/** Rewrites one piece of one source file on its way into the bundle. */
const without = ({ file, code, instead }) => ({
  name: 'without-safeguard',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      if (path !== resolve(file)) return undefined;
      const source = await readFile(path, 'utf8');
      if (!source.includes(code)) throw new Error(`${file} no longer holds: ${code}`);
      return { contents: source.replace(code, () => instead), loader: 'ts' };
    });
  },
});

/** A process that plays batches of histories, on the app and server as they are or less one safeguard. */
export async function startWorker(safeguard) {
  const outfile = resolve(`node_modules/.cache/soak/${randomUUID()}.mjs`);
  await build({
    entryPoints: ['test/sync/soak/worker.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    plugins: safeguard ? [without(safeguard)] : [],
  });
  const child = fork(outfile, { execArgv: [] });
  const exited = once(child, 'exit');
  const crash = { played: 0, ends: {}, kills: 0, failure: { check: 'nothing crashes' } };

  return {
    play(batch) {
      child.send({ task: 'playBatch', ...batch });
      return Promise.race([
        once(child, 'message').then(([outcome]) => outcome),
        exited.then(() => crash),
      ]);
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
      await rm(outfile);
    },
  };
}
