import { rmSync } from 'node:fs';

export default async function stopServer() {
  await globalThis.tto.stop();
  globalThis.pushServices.close();
  rmSync(process.env.TEST_FOLDER, { recursive: true });
}
