import * as v from 'valibot';
import { audience, isIn } from '../audience';
import { defineEntity } from '../entity';
import { id, instant, requiredText, text } from '../fields';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const documentCategories = ['technical', 'travel', 'other'] as const;

export const document = defineEntity(
  v.object({
    title: requiredText(160),
    category: v.picklist(documentCategories),
    showDateId: v.nullable(id),
    visibleTo: audience,
    /** Names this version of the file, and so changes when it is replaced. */
    fileKey: text(200),
    fileName: requiredText(255),
    mimeType: text(200),
    sizeBytes: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
    uploadedBy: v.nullable(id),
    uploadedAt: instant,
  }),
  {
    references: {
      showDateId: { to: 'showDate', onDelete: 'clear' },
      visibleTo: 'audience',
      uploadedBy: { to: 'membership', onDelete: 'clear' },
    },
    readBy: (viewer, row) => isIn(viewer, row.visibleTo),
  },
);
