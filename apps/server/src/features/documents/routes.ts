import { randomUUID, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { canSee } from '@tto/model/access';
import { downloadFile, getFileLink, uploadFile } from '@tto/model/api/files';
import { MAX_FILE_BYTES } from '@tto/model/entities/document';
import type { Row } from '@tto/model/rows';
import { MINUTE_MS } from '@tto/model/time';
import type { Caller, Context } from '../../context';
import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { refuse } from '../../refusal';
import { liveSessionIds } from '../auth/sessions';
import { fileKeyOf } from './handlers';

const LINK_MS = 10 * MINUTE_MS;
const STALL_MS = MINUTE_MS;

type Ids = Record<'tourId' | 'docId', string>;

export function documentRoutes(api: Api): void {
  const { context } = api;

  api.handle(uploadFile, async ({ caller, params, request }) => {
    await context.tours.readAsAdmin(params.tourId, caller.userId);
    if (Number(request.headers['content-length']) > MAX_FILE_BYTES) refuse('tooLarge');
    const uploadId = randomUUID();
    await context.files.receive(
      fileKeyOf(params.tourId, params.docId, uploadId),
      limited(request.raw),
    );
    return { uploadId };
  });

  api.handle(getFileLink, async ({ caller, params }) => {
    await readable(context, params, caller);
    const expires = context.now() + LINK_MS;
    const claim = [caller.userId, caller.sessionId, expires].join('.');
    const url = `/files/${params.tourId}/${params.docId}?link=${claim}.${sign(context, params, claim)}`;
    return { url, expiresAt: new Date(expires).toISOString() };
  });

  api.handle(downloadFile, async ({ params, query, request, reply }) => {
    const caller = await (query.link
      ? holderOf(context, params, query.link)
      : callerOf(context, request));
    const { fileKey, fileName, sizeBytes } = await readable(context, params, caller);
    const bytes = (await context.files.read(fileKey)) ?? refuse('notFound');
    const name = encodeURIComponent(fileName).replace(/['()*]/g, '_');
    // Never with its own type, so that an uploaded page or SVG cannot run on our origin.
    reply.headers({
      'content-type': 'application/octet-stream',
      'content-disposition': `attachment; filename*=UTF-8''${name}`,
      'content-security-policy': "sandbox; default-src 'none'",
      'content-length': sizeBytes,
    });
    return bytes;
  });
}

async function* limited(request: IncomingMessage): AsyncGenerator<Buffer> {
  let size = 0;
  request.setTimeout(STALL_MS, () => request.destroy());
  // Not destroyed on leaving the loop, so that the refusal can still be sent.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    yield size > MAX_FILE_BYTES ? refuse('tooLarge') : chunk;
  }
}

async function readable(
  { tours }: Context,
  { tourId, docId }: Ids,
  { userId }: Caller,
): Promise<Row<'document'>> {
  const { state, viewer } = await tours.read(tourId, userId);
  const document = state.rows.get('document', docId);
  return document && canSee(viewer, document) ? document : refuse('notFound');
}

function sign({ keys }: Context, { tourId, docId }: Ids, claim: string): string {
  return keys.keyedHash(`file ${tourId} ${docId} ${claim}`);
}

/** A link only says who asked for it. What they may read is checked again when it is used. */
async function holderOf(context: Context, ids: Ids, link: string): Promise<Caller> {
  const [userId = '', sessionId = '', expires = '', signature = ''] = link.split('.');
  const given = Buffer.from(signature);
  const right = Buffer.from(sign(context, ids, [userId, sessionId, expires].join('.')));
  if (given.length !== right.length || !timingSafeEqual(given, right)) refuse('notFound');
  if (Number(expires) <= context.now()) refuse('linkExpired');
  if (!(await liveSessionIds(context, [sessionId])).size) refuse('notFound');
  return { userId, sessionId };
}
