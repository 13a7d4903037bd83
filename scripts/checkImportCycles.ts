import { buildSync } from 'esbuild';
import toposort from 'toposort';

// esbuild resolves the import graph in a second; ESLint's no-cycle rule takes minutes.
const { metafile } = buildSync({
  entryPoints: ['index*.ts', 'server/main.ts', 'dev/index*.ts', 'dev/main.ts'],
  external: ['*.wav', '*.png'],
  packages: 'external',
  platform: 'node',
  outdir: 'dist',
  bundle: true,
  metafile: true,
  write: false,
});

const importEdges = Object.entries(metafile.inputs).flatMap(([file, { imports }]) =>
  imports.map(({ path }): [string, string] => [file, path]),
);

// Throws on a cycle, naming one of its files.
toposort(importEdges);
console.log(`No import cycle among ${Object.keys(metafile.inputs).length} files`);
