import { groupBy } from '@tto/model/tour-rows';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import {
  EXPO_BATCH,
  readExpoReceipts,
  sendExpoPush,
  sendWebPush,
  type Outcome,
  type Push,
} from '../../adapters/push';
import type { Context } from '../../context';
import { devices, sessions } from '../../db/schema/accounts';
import { enqueue, type Jobs } from '../../jobs/queue';
import { pushFor } from './words';

const RECEIPTS_READY_MINUTES = 15;

/** Worked out at each try, so that nobody who has left meanwhile is told. */
async function addressees(
  { database, tours, now }: Context,
  { tourId, noticeId }: Jobs['pushNotice'],
): Promise<{ push: Push; to: (typeof devices.$inferSelect)[] } | undefined> {
  const rows = (await tours.current(tourId))?.rows;
  const notice = rows?.get('notice', noticeId);
  if (!rows || !notice) return undefined;
  const userIds = notice.recipients.flatMap((id) => rows.get('membership', id)?.userId ?? []);
  const push = pushFor(rows, notice);
  const to = await database.sql
    .select(getTableColumns(devices))
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(inArray(sessions.userId, userIds), gt(sessions.expiresAt, new Date(now()))));
  return { push, to };
}

/** One job for each request that has to be made, so that a retry rings nobody twice. */
export async function pushNotice(context: Context, cause: Jobs['pushNotice']): Promise<void> {
  const { to = [] } = (await addressees(context, cause)) ?? {};
  let phones = 0;
  const requests = groupBy(to, ({ keys, sessionId }) =>
    keys ? sessionId : Math.floor(phones++ / EXPO_BATCH),
  );
  if (requests.size === 0) return;
  await context.database.transaction(async (tx) => {
    for (const batch of requests.values()) {
      await enqueue(tx, 'pushToDevices', {
        ...cause,
        sessionIds: batch.map(({ sessionId }) => sessionId),
      });
    }
  });
}

export async function pushToDevices(context: Context, job: Jobs['pushToDevices']): Promise<void> {
  const { settings, keys, database } = context;
  const found = await addressees(context, job);
  const to = found?.to.filter(({ sessionId }) => job.sessionIds.includes(sessionId)) ?? [];
  const [first] = to;
  if (!found || !first) return;

  const outcomes = first.keys
    ? [await sendWebPush(settings, keys, { endpoint: first.token, keys: first.keys }, found.push)]
    : await sendExpoPush(
        settings,
        to.map(({ token }) => token),
        found.push,
      );
  const sessionsByTicket: Record<string, string> = {};
  for (const [n, { sessionId }] of to.entries()) {
    const outcome = outcomes[n] ?? {};
    if (outcome.ticket) sessionsByTicket[outcome.ticket] = sessionId;
    await heed(context, sessionId, outcome);
  }
  if (Object.keys(sessionsByTicket).length > 0) {
    await enqueue(
      { client: database.pool },
      'checkPushReceipts',
      { sessionsByTicket },
      RECEIPTS_READY_MINUTES,
    );
  }
}

export async function checkPushReceipts(
  context: Context,
  { sessionsByTicket }: Jobs['checkPushReceipts'],
): Promise<void> {
  for (const outcome of await readExpoReceipts(context.settings, Object.keys(sessionsByTicket))) {
    const sessionId = sessionsByTicket[outcome.ticket ?? ''];
    if (sessionId) await heed(context, sessionId, outcome);
  }
}

async function heed(
  { database, log }: Context,
  sessionId: string,
  { error, gone }: Outcome,
): Promise<void> {
  if (error) log.warn({ sessionId }, `A push failed: ${error}`);
  if (gone) await database.sql.delete(devices).where(eq(devices.sessionId, sessionId));
}
