import { tsImport } from 'tsx/esm/api';

/** The phone app is tested against the real server. */
export default async function startServer() {
  const { startTto } = await tsImport('../../../e2e/support/server.ts', import.meta.url);
  globalThis.tto = await startTto();
  process.env.TEST_SERVER = globalThis.tto.url;
  process.env.TEST_ADMIN_TOKEN = (await globalThis.tto.person('Max Manager')).token;
}
