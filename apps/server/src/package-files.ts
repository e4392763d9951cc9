import { fileURLToPath } from 'node:url';

/**
 * A path from the package's root. The server's bundle must lie as deep as this file does, in
 * apps/server/dist, so that it holds in a checkout and in an installed package alike.
 */
export function packageFile(relative: string): string {
  return fileURLToPath(new URL(`../../../${relative}`, import.meta.url));
}
