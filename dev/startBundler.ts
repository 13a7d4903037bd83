import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { EXPO_CLI, offlineEnv } from '../scripts/expoCli';
import { listen } from '../server/http/listen';
import type { DevSettings } from './settings';

/** Runs Expo on the entries in this folder. Resolves, to its stop function, once the app is bundled. */
export async function startBundler({
  HOST,
  PORT,
  APP_PORT,
  DATABASE_URL,
}: DevSettings): Promise<() => Promise<unknown>> {
  // Expo would answer a port that is taken with a question that nobody can see.
  await (await listen({ fetch: () => new Response() }, HOST, APP_PORT)).close();

  const reach = HOST === '127.0.0.1' ? '--localhost' : '--lan';
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', 'dev', reach, '--port', String(APP_PORT)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...offlineEnv(),
        EXPO_PUBLIC_SERVER_PORT: String(PORT),
        EXPO_PUBLIC_STORE: DATABASE_URL ? 'postgres' : 'memory',
      },
    },
  );
  const ended = once(expo, 'exit');
  process.on('exit', () => expo.kill());
  // Neither half is of use without the other.
  void ended.then(() => process.kill(process.pid, 'SIGTERM'));

  await bundle(`http://localhost:${APP_PORT}`);
  return () => {
    expo.kill();
    return ended;
  };
}

async function bundle(origin: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(`${origin}/app/`).catch(() => undefined))) await pause(200);
  const [, script = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(script, origin))).arrayBuffer();
}
