import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCluster } from '../src/db/cluster/cluster';

export default async function setUp({ provide }) {
  const folder = await mkdtemp(join(tmpdir(), 'tto-postgres-'));
  const cluster = await startCluster(folder);
  provide('postgresUrl', cluster.url);
  return async () => {
    await cluster.stop();
    await rm(folder, { recursive: true });
  };
}
