import type { Transaction } from '../db/database';

/** Payloads hold ids and not people's details, so that deleting an account leaves none here. */
export interface Jobs {
  mailJoin: { tourId: string; newcomerId: string; adminUserId: string };
  pushNotice: { tourId: string; noticeId: string };
  pushToDevices: { tourId: string; noticeId: string; sessionIds: string[] };
  checkPushReceipts: { sessionsByTicket: Record<string, string> };
  deleteFiles: { key: string };
  prune: Record<string, never>;
}

/** The job is stored with its cause, or not at all. */
export async function enqueue<Name extends keyof Jobs>(
  tx: Pick<Transaction, 'client'>,
  name: Name,
  payload: Jobs[Name],
  afterMinutes = 0,
): Promise<void> {
  await tx.client.query(
    'select graphile_worker.add_job($1, $2, max_attempts => 12, run_at => now() + make_interval(mins => $3))',
    [name, JSON.stringify(payload), afterMinutes],
  );
}
