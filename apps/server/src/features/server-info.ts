import { serverInfo } from '@tto/model/api/account';
import { route } from '@tto/model/api/route';
import * as v from 'valibot';
import type { Api } from '../http/api';

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database answer',
  open: true,
  reply: v.object({ ok: v.boolean() }),
});

export function serverRoutes(api: Api): void {
  const { settings, database, keys } = api.context;
  const { publicUrl, photonUrl, mapStyleUrl } = settings;

  api.handle(health, async () => {
    await database.pool.query('select 1');
    return { ok: true };
  });

  api.handle(serverInfo, async () => ({
    publicUrl,
    onlineSearch: photonUrl !== null,
    mapStyleUrl,
    webPushKey: keys.webPush.publicKey,
  }));
}
