/** What one viewer is sent of a tour. The pull and the socket both come through here. */
import { canSee } from '@tto/model/access';
import type { Viewer } from '@tto/model/entity';
import type { Checkpoint, PullQuery } from '@tto/model/protocol';
import { digest } from '../secrets';
import { jsonOf, LAST_ID, type Position, type TourState } from './tour-state';

const PAGE_ROWS = 10_000;
const FRAME_ROWS = 500;

export function checkpointOf(state: TourState, viewer: Viewer): Checkpoint {
  // Derived from all that a read rule can know, so that no command can forget to raise it.
  const access = viewer.role === 'admin' ? 'admin' : digest(JSON.stringify(viewer)).slice(0, 16);
  return { version: state.version, access, epoch: state.epoch };
}

interface Changes {
  /** The `rows` and `gone` members of a JSON object. */
  json: string;
  /** Where the limit cut the list short. */
  stoppedAt: Position | null;
}

/** Up to version `unheldThrough` the reader holds nothing, and so needs to hear of nothing gone. */
function changesAfter(
  state: TourState,
  viewer: Viewer,
  { after, unheldThrough, limit }: { after: Position; unheldThrough: number; limit: number },
): Changes {
  const rows: string[] = [];
  const gone: string[] = [];
  let last = after;
  let stoppedAt: Position | null = null;
  for (const entry of state.entriesAfter(after)) {
    const row = entry.row && canSee(viewer, entry.row) ? entry.row : null;
    if (!row && entry.version <= unheldThrough) continue;
    if (rows.length + gone.length === limit) {
      stoppedAt = last;
      break;
    }
    if (row) rows.push(jsonOf(row));
    else gone.push(entry.id);
    last = entry;
  }
  return { json: `"rows":[${rows.join()}],"gone":${JSON.stringify(gone)}`, stoppedAt };
}

function continues(from: Partial<Checkpoint>, to: Checkpoint): from is Checkpoint {
  const { access, epoch, version = Infinity } = from;
  return access === to.access && epoch === to.epoch && version <= to.version;
}

function startOf(query: Checkpoint & PullQuery): { after: Position; unheldThrough: number } {
  if (!query.after) return { after: { version: query.version, id: LAST_ID }, unheldThrough: 0 };
  const [unheldThrough, version, id = ''] = query.after.split(':');
  return { after: { version: Number(version), id }, unheldThrough: Number(unheldThrough) };
}

/** A `PullPage`, as JSON. */
export function pullPage(state: TourState, viewer: Viewer, query: PullQuery): string {
  const checkpoint = checkpointOf(state, viewer);
  const reset = !continues(query, checkpoint);
  const start = reset
    ? { after: { version: 0, id: LAST_ID }, unheldThrough: state.version }
    : startOf(query);
  const limit = Math.min(query.limit ?? PAGE_ROWS, PAGE_ROWS);
  const { json, stoppedAt } = changesAfter(state, viewer, { ...start, limit });
  const next = stoppedAt && `${start.unheldThrough}:${stoppedAt.version}:${stoppedAt.id}`;
  return `{${json},${JSON.stringify({ reset, checkpoint, next }).slice(1)}`;
}

export function atFrame(to: Checkpoint): string {
  return JSON.stringify({ type: 'at', to });
}

/** The `Frame` that takes a socket from one checkpoint to the next, as JSON. */
export function nextFrame(
  state: TourState,
  viewer: Viewer,
  from: Checkpoint,
  to: Checkpoint,
): string {
  if (!continues(from, to)) return atFrame(to);
  const { json, stoppedAt } = changesAfter(state, viewer, { ...startOf(from), limit: FRAME_ROWS });
  if (stoppedAt) return atFrame(to);
  return `{"type":"changes","from":${from.version},"to":${JSON.stringify(to)},${json}}`;
}
