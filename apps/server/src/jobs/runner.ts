import { Logger, run } from 'graphile-worker';
import type { Context } from '../context';
import { checkPushReceipts, pushNotice, pushToDevices } from '../features/push/jobs';
import { mailJoin } from '../features/team/join-mail';
import { prune } from './prune';
import type { Jobs } from './queue';

const tasks: { [Name in keyof Jobs]: (context: Context, payload: Jobs[Name]) => Promise<void> } = {
  mailJoin,
  pushNotice,
  pushToDevices,
  checkPushReceipts,
  deleteFiles: ({ files }, { key }) => files.remove(key),
  prune,
};

/** Returns the function that stops the jobs. */
export async function startJobs(context: Context): Promise<() => Promise<void>> {
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [
      name,
      (payload: unknown) => Reflect.apply(task, undefined, [context, payload]),
    ]),
  );
  const runner = await run({
    pgPool: context.database.pool,
    taskList,
    crontab: '17 * * * * prune',
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.log.warn(message);
    }),
  });
  return () => runner.stop();
}
