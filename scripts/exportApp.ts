import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { assertShippedOnly } from './assertShippedOnly';
import { EXPO_CLI, offlineEnv } from './expoCli';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Runs Expo's export. Its source maps show what was bundled, and are then removed. */
export function exportApp(platforms: string[], folder: string, flags: string[] = []): void {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  const command = ['export', ...targets, '--output-dir', folder, '--source-maps', 'external'];
  execFileSync(process.execPath, [EXPO_CLI, ...command, ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: offlineEnv(),
  });

  const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .map((file) => join(folder, file));
  assertShippedOnly(
    maps.flatMap((map) => sourceMapSchema.parse(JSON.parse(readFileSync(map, 'utf8'))).sources),
  );
  for (const map of maps) rmSync(map);
  console.log(`Exported the app for ${platforms.join(' and ')} to ${folder}`);
}
