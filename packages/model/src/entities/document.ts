import * as v from 'valibot';
import { audience, isIn } from '../audience';
import { defineEntity } from '../entity';
import { id, instant, requiredText, text } from '../fields';

export const document = defineEntity(
  v.object({
    title: requiredText(160),
    category: v.picklist(['technical', 'travel', 'other']),
    showDateId: v.nullable(id),
    visibleTo: audience,
    fileKey: text(200),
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
