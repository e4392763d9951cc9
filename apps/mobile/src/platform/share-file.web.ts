import type { ShareFile } from './capabilities';

/** The share sheet where the browser has one for this file, and a download elsewhere. */
export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const shared = { files: [new File([bytes], name, { type: mimeType })] };
  const isDone = (error: unknown): boolean => error instanceof Error && error.name === 'AbortError';
  if (navigator.canShare?.(shared) && (await navigator.share(shared).then(() => true, isDone)))
    return;

  // With no type of its own, since a blob that is opened runs on our origin.
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
