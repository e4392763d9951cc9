import { cpSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

const INTER = 'node_modules/@fontsource-variable/inter';

/** What the app fetches by address, and so cannot have bundled. */
export function copyStaticFiles(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  cpSync(`${INTER}/wght.css`, join(folder, 'inter.css'));
  cpSync(`${INTER}/LICENSE`, join(folder, 'inter-licence.txt'));
  cpSync(`${INTER}/files`, join(folder, 'files'), {
    recursive: true,
    filter: (path) => basename(path) === 'files' || path.endsWith('wght-normal.woff2'),
  });
  for (const part of ['wasm', 'standard_fonts', 'cmaps']) {
    // Without the script engine: a document's own JavaScript is never run.
    const filter = (path: string): boolean => !/quickjs|nowasm/i.test(path);
    cpSync(`node_modules/pdfjs-dist/${part}`, join(folder, 'pdf', part), {
      recursive: true,
      filter,
    });
  }
  for (const file of ['dist/maplibre-gl.mjs', 'dist/maplibre-gl-worker.mjs', 'LICENSE.txt']) {
    cpSync(`node_modules/maplibre-gl/${file}`, join(folder, 'maplibre', basename(file)));
  }
  for (const icon of ['icon-192.png', 'icon-512.png', 'icon.svg']) {
    cpSync(`apps/mobile/assets/${icon}`, join(folder, icon));
  }
}
