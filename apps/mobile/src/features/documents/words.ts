import { t } from '@lingui/core/macro';
import type { Row } from '@tto/model/rows';

type Document = Row<'document'>;

export function categoryName(category: Document['category']): string {
  return { technical: t`Technical`, travel: t`Travel`, other: t`Other` }[category];
}

export function sizeText(bytes: number): string {
  const [kilobytes, megabytes] = [Math.ceil(bytes / 1024), (bytes / 1024 / 1024).toFixed(1)];
  return kilobytes < 1000 ? t`${kilobytes} KB` : t`${megabytes} MB`;
}

const VIEWABLE = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  gif: 'image/gif',
  webp: 'image/webp',
};

/** The type under which the app shows the file, if it can. An SVG is left to other apps. */
export function viewableType({
  mimeType,
  fileName,
}: Pick<Document, 'mimeType' | 'fileName'>): string | undefined {
  const types = Object.entries(VIEWABLE);
  // A picker may give no type.
  const named = types.find(([extension]) => fileName.toLowerCase().endsWith(`.${extension}`));
  return (types.find(([, type]) => type === mimeType) ?? named)?.[1];
}
