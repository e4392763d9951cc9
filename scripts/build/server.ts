import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

/** Our own packages go into the bundle. The published package's dependencies stay outside it. */
export async function bundleServer(outfile: string): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: ['apps/server/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
}
