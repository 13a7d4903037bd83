import { buildSync } from 'esbuild';
import { assertShippedOnly } from './assertShippedOnly';

const FOLDER = 'dist/server';

const { metafile } = buildSync({
  entryPoints: ['server/main.ts'],
  outdir: FOLDER,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  bundle: true,
  sourcemap: true,
  metafile: true,
});
assertShippedOnly(Object.keys(metafile.inputs));
console.log(`Built the server in ${FOLDER}`);
