import { getFileLink } from '@tto/model/api/files';
import type { Row } from '@tto/model/rows';
import { ApiError, type Api } from './api';

/** A transfer may take as long as it likes, provided that it keeps moving. */
export const STALL_MS = 30_000;

type OnProgress = (share: number) => void;

async function bytesAt(
  api: Api,
  url: string,
  size: number,
  onProgress: OnProgress,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const abort = new AbortController();
  let stall = setTimeout(() => abort.abort(), STALL_MS);
  try {
    const response = await (api.connection.fetch ?? fetch)(api.connection.serverUrl + url, {
      signal: abort.signal,
    });
    // A hotel's sign-in page must not be kept as someone's ticket.
    if (!response.ok || !response.headers.get('content-disposition')) return undefined;
    const reader = response.body?.getReader();
    const bytes = new Uint8Array(size);
    let filled = 0;
    for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
      bytes.set(part.value, filled);
      filled += part.value.length;
      onProgress(filled / size);
      clearTimeout(stall);
      stall = setTimeout(() => abort.abort(), STALL_MS);
    }
    return filled === size ? bytes : undefined;
  } catch {
    return undefined;
  } finally {
    clearTimeout(stall);
  }
}

/** Each try asks for a new link, so one that has expired renews by itself. */
export async function download(
  api: Api,
  { tourId, id, sizeBytes }: Row<'document'>,
  onProgress: OnProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  for (let tries = 0; tries < 2; tries++) {
    const { url } = await api.call(getFileLink, { params: { tourId, docId: id } });
    const bytes = await bytesAt(api, url, sizeBytes, onProgress);
    if (bytes) return bytes;
  }
  throw new ApiError('interrupted');
}
