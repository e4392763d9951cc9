import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { API_PATHS } from '@tto/model/api/route';
import { generateSW } from 'workbox-build';
import { runExpo } from '../run-program';

async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,woff2,png,svg,webmanifest,wasm,pfb,ttf}'],
    importScripts: ['/push-worker.js'],
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    clientsClaim: true,
    // With its hash checked, a hotel's sign-in page can never be kept in place of one of our files.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => {
          const hash = createHash('sha256').update(readFileSync(join(folder, entry.url)));
          return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
        }),
      }),
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

function compress(folder: string): void {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(html|m?js|css|svg)$/.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  }
}

/** Built aside, so that a server that is running never hands out half of a release. */
export async function buildWeb(output: string): Promise<void> {
  const aside = resolve('apps/mobile/dist');
  runExpo(['export', '-p', 'web', '--output-dir', aside]);
  await addServiceWorker(aside);
  compress(aside);
  rmSync(output, { recursive: true, force: true });
  renameSync(aside, output);
}
