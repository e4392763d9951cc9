/** The sample's organizers, documents, guest requests and notices. */
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { EVERYONE, only } from '@tto/model/audience';
import type { Fields, Row } from '@tto/model/rows';
import type { FileStore } from '../../adapters/file-store';
import type { Draft } from '../../sync/draft';
import { fileKeyOf } from '../documents/handlers';
import { addNotice } from '../notices';
import { fictionalPhone, papers } from './story';

type Me = Row<'membership'>;

/** A page for each list of lines, whose first is its heading. */
export async function simplePdf(pages: string[][]): Promise<Buffer> {
  const { default: Pdf } = await import('pdfkit');
  const pdf = new Pdf({ size: 'A5', autoFirstPage: false });
  for (const [heading = '', ...lines] of pages) {
    pdf.addPage({ size: 'A5', margin: 40 }).fontSize(22).text(heading).moveDown();
    pdf.fontSize(13).text(lines.join('\n'), { lineGap: 8 });
  }
  pdf.end();
  return buffer(pdf);
}

export async function addExtras(draft: Draft, me: Me, files: FileStore): Promise<void> {
  const shows = draft.all('showDate').filter(({ status }) => status === 'confirmed');
  const [, , lyon, geneva] = shows;
  const [singer, guitarist] = draft.all('membership').filter(({ id }) => id !== me.id);
  if (!lyon || !geneva || !singer || !guitarist) throw new Error('The sample has lost its cast');

  const organizer = (
    name: string,
    role: string,
    company: string,
    n: number,
    showDateIds: string[],
  ): Fields<'contact'> => ({
    name,
    role,
    company,
    showDateIds,
    phone: fictionalPhone(20 + n),
    email: `${role.split(' ')[0]?.toLowerCase()}@example.org`,
  });
  draft.add(
    'contact',
    randomUUID(),
    organizer('Camille Exemple', 'Promoter', 'Chimère Concerts', 0, [lyon.id, geneva.id]),
  );
  draft.add(
    'contact',
    randomUUID(),
    organizer('Noé Modèle', 'Stage manager', 'La Soierie', 1, [lyon.id]),
  );

  for (const { title, category, pages } of papers) {
    const id = randomUUID();
    const [fileKey, bytes] = [fileKeyOf(me.tourId, id, randomUUID()), await simplePdf(pages)];
    await files.receive(fileKey, [bytes]);
    await files.publish(fileKey);
    const file = {
      fileKey,
      fileName: `${title}.pdf`,
      mimeType: 'application/pdf',
      sizeBytes: bytes.length,
    };
    const visibleTo = category === 'travel' ? only(me.id) : EVERYONE;
    draft.add('document', id, {
      ...file,
      title,
      category,
      visibleTo,
      showDateId: lyon.id,
      uploadedBy: me.id,
      uploadedAt: me.updatedAt,
    });
  }

  const request = {
    showDateId: geneva.id,
    showId: null,
    note: '',
    reply: '',
    decidedAt: null,
    status: 'pending',
  } as const;
  const { id: requestId } = draft.add('invitationRequest', randomUUID(), {
    ...request,
    requesterId: singer.id,
    guestName: 'Maya’s parents',
    places: 2,
    note: 'They would like seats, if there are any.',
  });
  draft.add('invitationRequest', randomUUID(), {
    ...request,
    showDateId: lyon.id,
    requesterId: guitarist.id,
    guestName: 'Alex Placeholder',
    places: 1,
    status: 'approved',
    reply: 'At the box office from 19:00.',
    decidedAt: me.updatedAt,
  });
  addNotice(draft, [me], {
    type: 'guestRequest',
    fromId: singer.id,
    showDateId: geneva.id,
    requestId,
  });
  addNotice(
    draft,
    draft.all('membership').filter(({ id }) => id !== me.id),
    {
      type: 'message',
      fromId: me.id,
      title: 'Bring your passport for Geneva',
      body: 'We cross the Swiss border on the way, so keep it with you and not in the hold.',
    },
  );
}
