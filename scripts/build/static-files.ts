import { cpSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

const INTER = 'node_modules/@fontsource-variable/inter';

/** Inter comes split by script, so a browser fetches only the letters that it shows. */
export function copyStaticFiles(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  cpSync(`${INTER}/wght.css`, join(folder, 'inter.css'));
  cpSync(`${INTER}/LICENSE`, join(folder, 'inter-licence.txt'));
  cpSync(`${INTER}/files`, join(folder, 'files'), {
    recursive: true,
    filter: (path) => basename(path) === 'files' || path.endsWith('wght-normal.woff2'),
  });
  for (const icon of ['icon-192.png', 'icon-512.png', 'icon.svg']) {
    cpSync(`apps/mobile/assets/${icon}`, join(folder, icon));
  }
}
