import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** The phone app is tested against the real server. */
export default async function startServer() {
  const { startTto } = await tsImport('../../../e2e/support/server.ts', import.meta.url);
  const { startPushServices } = await tsImport(
    '../../server/test/push-stand-in.ts',
    import.meta.url,
  );
  globalThis.pushServices = await startPushServices();
  globalThis.tto = await startTto({ EXPO_BASE_URL: globalThis.pushServices.url });
  process.env.TEST_FOLDER = mkdtempSync(join(tmpdir(), 'tto-phone-'));
  process.env.TEST_SERVER = globalThis.tto.url;
  process.env.TEST_ADMIN_TOKEN = (await globalThis.tto.person('Max Manager')).token;
}
