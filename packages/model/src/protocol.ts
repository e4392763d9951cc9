/** What travels between a tour on the server and its copy on a device. */
import * as v from 'valibot';
import { version } from './fields';
import type { Row } from './rows';

export const HEARTBEAT_MS = 20_000;

/** The code with which the server closes a socket whose user may no longer read the tour. */
export const CLOSE_NO_ACCESS = 4403;

/**
 * How far a device has read. The version alone is not enough: a new role shows other rows without
 * touching any (`access`), and a restore winds the counter back (`epoch`).
 */
export const checkpoint = v.object({ version, access: v.string(), epoch: v.string() });

export type Checkpoint = v.InferOutput<typeof checkpoint>;

export function sameCheckpoint(a: Checkpoint | undefined, b: Checkpoint): boolean {
  return a?.version === b.version && a.access === b.access && a.epoch === b.epoch;
}

/** Only the stamp is checked, so that an older app can carry kinds and fields it does not know. */
export const row = v.pipe(
  v.custom<Row>(
    (value) =>
      typeof value === 'object' &&
      value !== null &&
      typeof Reflect.get(value, 'id') === 'string' &&
      typeof Reflect.get(value, 'kind') === 'string',
  ),
  v.description('A tour row: kind, id, tourId, version, updatedAt and the fields of its kind'),
);

const changes = {
  rows: v.array(row),
  /** Ids of rows that were deleted, or that the reader may not see as they now are. */
  gone: v.array(v.string()),
};

const wholeNumber = v.pipe(v.string(), v.regex(/^\d{1,9}$/), v.transform(Number));

/** Empty for a pull from the start; else a checkpoint, with `after` for a further page. */
export const pullQuery = v.object({
  version: v.optional(wholeNumber),
  access: v.optional(v.string()),
  epoch: v.optional(v.string()),
  after: v.optional(v.pipe(v.string(), v.regex(/^\d{1,9}:\d{1,9}:[\da-f-]{36}$/))),
  limit: v.optional(v.pipe(wholeNumber, v.minValue(1))),
});

export type PullQuery = v.InferOutput<typeof pullQuery>;

export const pullPage = v.object({
  ...changes,
  /** This page starts the tour over: once all pages are in, they replace what the device has. */
  reset: v.boolean(),
  /** To be stored only with the last page. */
  checkpoint,
  /** Null on the last page; else it goes back as `after`, along with `checkpoint`. */
  next: v.nullable(v.string()),
});

export type PullPage = v.InferOutput<typeof pullPage>;

export const frame = v.variant('type', [
  v.object({ type: v.literal('changes'), from: version, to: checkpoint, ...changes }),
  /** Sent on connecting, as the heartbeat, and in place of a huge frame: "pull unless level". */
  v.object({ type: v.literal('at'), to: checkpoint }),
]);

export type Frame = v.InferOutput<typeof frame>;

export const commandReply = v.object({ version });

export const problemReply = v.object({
  error: v.string(),
  message: v.string(),
  /** The dotted path of the input that is at fault. */
  field: v.optional(v.string()),
  /** With a conflict: the row as it is now. */
  current: v.optional(row),
});

export type ProblemReply = v.InferOutput<typeof problemReply>;
