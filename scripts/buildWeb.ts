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
    globIgnores: ['metadata.json'],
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

exportApp(['web'], FOLDER);
void buildServiceWorker();
