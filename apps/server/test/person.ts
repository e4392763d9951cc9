import { randomUUID } from 'node:crypto';
import type { Api } from '@tto/client/api';
import { Puller } from '@tto/client/pull';
import { membershipOf } from '@tto/model/access';
import { uploadFile } from '@tto/model/api/files';
import { EVERYONE } from '@tto/model/audience';
import { commandRoute, createTour, getInviteCode, joinTour } from '@tto/model/api/tours';
import type { CommandInputs, CommandName } from '@tto/model/commands';
import { RowSet } from '@tto/model/tour-rows';

/** Someone who is signed in, and uses the server over HTTP. */
export class Person {
  readonly api: Api;

  constructor(
    server: { api(token: string): Api },
    readonly token: string,
    readonly userId: string,
    readonly email = '',
  ) {
    this.api = server.api(token);
  }

  async createTour(name = 'Autumn Run') {
    return (await this.api.call(createTour, { body: { id: randomUUID(), name } })).id;
  }

  async inviteCode(tourId: string) {
    return (await this.api.call(getInviteCode, { params: { id: tourId } })).code;
  }

  async join(admin: Person, tourId: string) {
    await this.api.call(joinTour, { body: { code: await admin.inviteCode(tourId) } });
    return this;
  }

  run<Name extends CommandName>(
    tourId: string,
    name: Name,
    body: CommandInputs[Name],
    idempotencyKey?: string,
  ) {
    return this.api.call(commandRoute<CommandName>(name), {
      params: { id: tourId },
      body,
      idempotencyKey,
    });
  }

  async upload(tourId: string, docId: string, body: BodyInit) {
    const request = { method: 'PUT', headers: this.api.headers, body, duplex: 'half' };
    const response = await fetch(
      `${this.api.connection.serverUrl}/files/${tourId}/${docId}`,
      request,
    );
    return this.api.read(uploadFile, { ok: response.ok, data: await response.json() }).uploadId;
  }

  async addDocument(
    tourId: string,
    fields: Partial<CommandInputs['document.save']> = {},
    content: BodyInit = 'A ticket',
    fileName = 'ticket.pdf',
  ) {
    const id = fields.id ?? randomUUID();
    const upload = { uploadId: await this.upload(tourId, id, content), fileName, mimeType: '' };
    const details = {
      version: null,
      title: 'Ticket',
      category: 'travel',
      showDateId: null,
      visibleTo: EVERYONE,
    } as const;
    const { version } = await this.run(tourId, 'document.save', {
      ...details,
      ...fields,
      id,
      upload,
    });
    return { id, version };
  }

  /** All that this person may see of the tour, freshly pulled. */
  async rows(tourId: string) {
    return new RowSet((await new Puller(this.api, tourId).pull(undefined)).rows);
  }

  async membership(tourId: string) {
    return membershipOf(await this.rows(tourId), this.userId)!;
  }
}
