import { registerDevice, unregisterDevice } from '@tto/model/api/account';
import { eq, or } from 'drizzle-orm';
import { isExpoToken, isPushEndpoint } from '../../adapters/push';
import { devices } from '../../db/schema/accounts';
import type { Api } from '../../http/api';
import { refuse } from '../../refusal';

export function deviceRoutes(api: Api): void {
  const { database, settings } = api.context;

  api.handle(registerDevice, async ({ caller: { sessionId }, body: { token, keys } }) => {
    const known = keys ? isPushEndpoint(settings, token) : isExpoToken(token);
    if (!known) refuse('unknownPushService', { field: 'token' });
    await database.transaction(async (tx) => {
      await tx.sql
        .delete(devices)
        .where(or(eq(devices.sessionId, sessionId), eq(devices.token, token)));
      await tx.sql.insert(devices).values({ token, keys, sessionId }).onConflictDoNothing();
    });
    return {};
  });

  api.handle(unregisterDevice, async ({ caller }) => {
    await database.sql.delete(devices).where(eq(devices.sessionId, caller.sessionId));
    return {};
  });
}
