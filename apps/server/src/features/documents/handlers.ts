import type { CommandInputs } from '@tto/model/commands';
import { enqueue } from '../../jobs/queue';
import { refuse } from '../../refusal';
import type { HandlersOf, Work } from '../../sync/run-command';

/** Each version has a key of its own, so that a row never names bytes other than it describes. */
export function fileKeyOf(tourId: string, docId: string, uploadId: string): string {
  return `tours/${tourId}/${docId}/${uploadId}`;
}

export const documentHandlers: HandlersOf<'document'> = {
  'document.save': saveDocument,

  'document.delete': ({ draft, tx }, seen) => {
    const document = draft.existing('document', seen);
    draft.delete(document);
    return enqueue(tx, 'deleteFiles', { key: document.fileKey });
  },
};

async function saveDocument(
  { draft, viewer, tx, context }: Work,
  input: CommandInputs['document.save'],
): Promise<void> {
  const { upload, ...edit } = input;
  const { id, version } = edit;
  const before = version === null ? undefined : draft.existing('document', { id, version });
  const missing = (): never => refuse('fileMissing', { field: 'upload' });
  if (!upload) {
    draft.save('document', { ...(before ?? missing()), ...edit });
    return;
  }
  const { uploadId, ...described } = upload;
  const fileKey = fileKeyOf(draft.stamp.tourId, id, uploadId);
  const sizeBytes = (await context.files.publish(fileKey)) ?? missing();
  draft.save('document', {
    ...edit,
    ...described,
    fileKey,
    sizeBytes,
    uploadedBy: viewer.id,
    uploadedAt: draft.stamp.updatedAt,
  });
  if (before && before.fileKey !== fileKey)
    await enqueue(tx, 'deleteFiles', { key: before.fileKey });
}
