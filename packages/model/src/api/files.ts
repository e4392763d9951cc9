import * as v from 'valibot';
import { id, instant } from '../fields';
import { done, route } from './route';

export const uploadFile = route({
  method: 'PUT',
  path: '/files/:tourId/:docId',
  summary: 'Upload up to 25 MB, which nobody sees until `document.save` names it (admins)',
  bytes: 'body',
  reply: v.object({ uploadId: id }),
});

export const getFileLink = route({
  method: 'POST',
  path: '/files/:tourId/:docId/link',
  summary: 'A signed address for a document’s file, good for ten minutes',
  reply: v.object({ url: v.string(), expiresAt: instant }),
});

export const downloadFile = route({
  method: 'GET',
  path: '/files/:tourId/:docId',
  summary: 'A document’s file, by a signed link or else with a sign-in',
  open: true,
  bytes: 'reply',
  query: v.object({ link: v.optional(v.string()) }),
  reply: done,
});
