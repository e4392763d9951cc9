import { mayRun, viewerOf } from '@tto/model/access';
import type { CommandInputs, CommandName } from '@tto/model/commands';
import type { Viewer } from '@tto/model/entity';
import type { Caller, Context } from '../context';
import type { Transaction } from '../db/database';
import { refuse } from '../refusal';
import { digest } from '../secrets';
import type { Draft } from './draft';

/** What a command's handler works with. Its sender has passed the write rule. */
export interface Work {
  draft: Draft;
  viewer: Viewer;
  tx: Transaction;
  context: Context;
}

export type Handlers<Names extends CommandName = CommandName> = {
  [Name in Names]: (work: Work, input: CommandInputs[Name]) => unknown;
};

/** The handlers of the commands that begin with one noun, such as `date`. */
export type HandlersOf<Noun extends string> = Handlers<Extract<CommandName, `${Noun}.${string}`>>;

export interface Command<Name extends CommandName> {
  tourId: string;
  name: Name;
  input: CommandInputs[Name];
  idempotencyKey: string | undefined;
}

async function firstAnswer(
  tx: Transaction,
  tourId: string,
  { keyHash, inputHash }: { keyHash: string; inputHash: string },
): Promise<number | undefined> {
  const { rows } = await tx.client.query<{ version: number; inputHash: string }>({
    name: 'first-answer',
    text: 'select version, "inputHash" from history where "tourId" = $1 and "keyHash" = $2',
    values: [tourId, keyHash],
  });
  const [first] = rows;
  if (first && first.inputHash !== inputHash) refuse('keyReused');
  return first?.version;
}

/** Returns the version that the command gave the tour. */
export function runCommand<Name extends CommandName>(
  context: Context,
  { userId }: Caller,
  { tourId, name, input, idempotencyKey }: Command<Name>,
  handler: Handlers[Name],
): Promise<number> {
  const hashes = idempotencyKey && {
    keyHash: digest(`${userId} ${idempotencyKey}`),
    inputHash: digest(`${name} ${JSON.stringify(input)}`),
  };
  return context.database.transaction(async (tx) => {
    const { draft, commit } = (await context.tours.lock(tx, tourId)) ?? refuse('notFound');
    const viewer = viewerOf(draft, userId) ?? refuse('notFound');
    if (!mayRun(viewer, name)) refuse('notAllowed');
    const answered = hashes && (await firstAnswer(tx, tourId, hashes));
    if (answered) return answered;
    await handler({ draft, viewer, tx, context }, input);
    return commit({ command: name, actorId: viewer.id, ...hashes });
  });
}
