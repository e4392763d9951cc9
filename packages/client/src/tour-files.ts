import { membershipOf } from '@tto/model/access';
import { documentsAhead } from '@tto/model/documents-ahead';
import type { Row } from '@tto/model/rows';
import type { TourRows } from '@tto/model/tour-rows';
import type { Api } from './api';
import type { Device } from './device';
import { download } from './download';
import { filePrefix } from './names';
import { Observable } from './observable';

type Document = Row<'document'>;
type Bytes = Uint8Array<ArrayBuffer>;

interface FilesState {
  /** The names of the files that are on the device. */
  kept: ReadonlySet<string>;
  /** From 0 to 1, by name, for those on their way. */
  progress: Readonly<Record<string, number>>;
}

/** One tour's files on this device: those opened, and those fetched ahead. */
export class TourFiles extends Observable<FilesState> {
  private readonly prefix: string;
  private readonly transfers = new Map<string, Promise<Bytes>>();
  /** Changes to the disk take turns, so that a late download cannot undo a removal. */
  private disk: Promise<unknown>;
  private fetchingAhead = false;
  private closed = false;

  constructor(
    private readonly tour: { id: string; rows: TourRows },
    private readonly api: Api,
    private readonly device: Device,
  ) {
    super({ kept: new Set(), progress: {} });
    this.prefix = `${filePrefix(api.connection)}${tour.id}_`;
    this.disk = device.files.names().then(
      (names) => this.set({ kept: new Set(names.filter((name) => name.startsWith(this.prefix))) }),
      () => undefined,
    );
  }

  nameOf({ fileKey }: Document): string {
    return this.prefix + fileKey.slice(fileKey.lastIndexOf('/') + 1);
  }

  /** From the device if it is there; else it is fetched, and kept. */
  async open(document: Document): Promise<Bytes> {
    const name = this.nameOf(document);
    const kept = await this.device.files.read(name).catch(() => undefined);
    if (kept) return kept;
    const transfer =
      this.transfers.get(name) ?? this.fetch(document).finally(() => this.transfers.delete(name));
    this.transfers.set(name, transfer);
    return transfer;
  }

  /** Removes what may no longer be read, and fetches what will soon be needed. */
  async tend(): Promise<void> {
    await this.onDisk(() => this.removeAll((name) => !this.isCurrent(name)));
    if (this.fetchingAhead) return;
    this.fetchingAhead = true;
    const tried = new Set<string>();
    for (let next = this.nextAhead(tried); next; next = this.nextAhead(tried)) {
      tried.add(next.fileKey);
      await this.open(next).catch(() => undefined);
    }
    this.fetchingAhead = false;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.disk;
  }

  drop(): Promise<void> {
    return this.removeAll(() => true);
  }

  private nextAhead(tried: Set<string>): Document | undefined {
    const { rows } = this.tour;
    const me = membershipOf(rows, this.api.connection.userId ?? '');
    if (!me || this.closed || this.api.state.reach !== 'online') return undefined;
    return documentsAhead(rows, me, this.device.now()).find(
      (document) => !tried.has(document.fileKey) && !this.state.kept.has(this.nameOf(document)),
    );
  }

  private async fetch(document: Document): Promise<Bytes> {
    const name = this.nameOf(document);
    const bytes = await download(this.api, document, (share) => {
      const percent = Math.floor(share * 100) / 100;
      if (percent !== this.state.progress[name])
        this.set({ progress: { ...this.state.progress, [name]: percent } });
    });
    await this.onDisk(async () => {
      if (!this.isCurrent(name)) return;
      await this.device.files.write(name, bytes);
      this.set({ kept: new Set(this.state.kept).add(name) });
    });
    return bytes;
  }

  private isCurrent(name: string): boolean {
    return this.tour.rows.all('document').some((document) => this.nameOf(document) === name);
  }

  private async removeAll(goes: (name: string) => boolean): Promise<void> {
    for (const name of [...this.state.kept].filter(goes)) {
      await this.device.files.remove(name);
      this.set({ kept: new Set([...this.state.kept].filter((other) => other !== name)) });
    }
  }

  /** A full disk only means that the file is not marked as kept. */
  private onDisk(step: () => Promise<void>): Promise<unknown> {
    return (this.disk = this.disk
      .then(() => (this.closed ? undefined : step()))
      .catch(() => undefined));
  }
}
