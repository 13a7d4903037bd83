import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { sha256Hex } from '../domain/hash';
import { exportApp } from './exportApp';

const FOLDER = 'dist/web';

async function buildServiceWorker(): Promise<void> {
  const { manifestEntries: files, warnings } = await getManifest({
    globDirectory: FOLDER,
    globPatterns: ['**/*'],
    // This replaces the default, which would skip the fonts and decoder under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.br'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const id = sha256Hex(JSON.stringify(files)).slice(0, 16);
  await build({
    entryPoints: ['src/device/browser/serviceWorker.ts'],
    outfile: `${FOLDER}/service-worker.js`,
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ id, files }) },
  });
}

/** Writes a Brotli copy beside each script, for the server to send in its place. */
function compressScripts(): void {
  const directory = `${FOLDER}/_expo/static/js/web`;
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(directory)) {
    const path = `${directory}/${name}`;
    writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), { params }));
  }
}

exportApp(['web'], FOLDER);
compressScripts();
void buildServiceWorker();
