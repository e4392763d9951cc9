import type { Answer } from '@tto/client/api';
import { STALL_MS } from '@tto/client/download';
import type { PickedFile } from './capabilities';

/** By XMLHttpRequest, because fetch cannot say how far an upload has got. Null if it broke off. */
export function upload(
  file: PickedFile,
  url: string,
  headers: Record<string, string>,
  onProgress: (share: number) => void,
): Promise<Answer | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    let stall = setTimeout(() => request.abort(), STALL_MS);
    request.open('PUT', url);
    request.responseType = 'json';
    const all = { ...headers, 'content-type': 'application/octet-stream' };
    for (const [name, value] of Object.entries(all)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(() => request.abort(), STALL_MS);
      onProgress(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(stall);
      resolve(request.status ? { ok: request.status === 200, data: request.response } : null);
    };
    Reflect.apply(request.send, request, [file.body]);
  });
}
