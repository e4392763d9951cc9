/** Who is signed in on this device. Being offline never changes that. */
import {
  deleteAccount,
  getAccount,
  signIn,
  signOut,
  user,
  type User,
} from '@tto/model/api/account';
import type { Unparsed } from '@tto/model/api/route';
import { tourSummary, type TourSummary } from '@tto/model/api/tours';
import * as v from 'valibot';
import { Api, failedWith } from './api';
import type { Device } from './device';
import { filePrefix, isUsersJournal, journalPrefix } from './names';
import { Observable } from './observable';
import { Session } from './session';

const RECORD = 'account';

const record = v.object({
  serverUrl: v.string(),
  user: v.nullable(user),
  tours: v.nullable(v.array(tourSummary)),
  /** The user signed out with no signal, and the server has yet to hear of it. */
  signOutOwed: v.boolean(),
});

type AccountRecord = v.InferOutput<typeof record>;

export interface AccountState {
  starting: boolean;
  /** Empty on a phone that has not been told one. */
  serverUrl: string;
  session: Session | null;
}

export class Account extends Observable<AccountState> {
  /** Lets a personal link be tapped again after its answer was lost. */
  private signInKey: string | undefined;
  private saving: Promise<unknown> = Promise.resolve();
  private leaving: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Device,
    serverUrl: string,
  ) {
    super({ starting: true, serverUrl, session: null });
  }

  /** Opens what the device holds, without waiting for the network. */
  async start(): Promise<void> {
    const stored = await this.read();
    if (stored && this.device.tokenStore) this.set({ serverUrl: stored.serverUrl });
    if (stored?.user) {
      await this.enter(stored.user, stored.tours, (await this.device.tokenStore?.read()) ?? null);
    } else if (stored?.signOutOwed) {
      void this.settleSignOut();
    } else if (!stored && !this.device.tokenStore) {
      // A browser may clear a site's storage and keep its cookie.
      const known = await this.api()
        .call(getAccount)
        .catch(() => null);
      if (known) await this.enter(known, null, null);
    }
    this.set({ starting: false });
  }

  setServer(serverUrl: string): void {
    if (!this.state.session) this.set({ serverUrl });
  }

  /** For the routes that need no sign-in. */
  api(
    token: string | null = null,
    userId: string | null = null,
    serverUrl = this.state.serverUrl,
  ): Api {
    const { tokenStore, fetch, timeoutMs } = this.device;
    return new Api({ serverUrl, token, userId, usesCookie: !tokenStore, fetch, timeoutMs });
  }

  /** Returns the tour that a personal link led into. */
  async signIn(proof: Unparsed<typeof signIn.body>): Promise<string | undefined> {
    await this.leaving;
    await this.settleSignOut();
    const body = { ...proof, device: this.device.name };
    const idempotencyKey = (this.signInKey ??= this.device.newId());
    const reply = await this.api().call(signIn, { body, idempotencyKey });
    this.signInKey = undefined;
    await this.device.tokenStore?.write(reply.token ?? null);
    await this.wipe('others than', reply.user.id);
    await this.enter(reply.user, null, reply.token ?? null);
    return reply.tourId;
  }

  /** Wipes the device at once. The server is told now, or when it can next be reached. */
  async signOut(): Promise<void> {
    await this.leave(true);
    await this.settleSignOut();
  }

  async deleteAccount(): Promise<void> {
    await this.state.session?.api.call(deleteAccount);
    await this.leave(false);
  }

  /** For when the app returns to the foreground, or the signal does. */
  wake(): void {
    const { session, starting } = this.state;
    if (session) session.wake();
    else if (!starting) void this.settleSignOut();
  }

  private async enter(
    known: User,
    tours: TourSummary[] | null,
    token: string | null,
  ): Promise<void> {
    const api = this.api(token, known.id);
    const session = await Session.open(api, this.device, { user: known, tours });
    const isCurrent = (): boolean => this.state.session === session;
    const remember = (): Promise<unknown> => this.write({ ...session.state, signOutOwed: false });
    session.subscribe(() => isCurrent() && remember());
    api.subscribe(() => isCurrent() && api.state.signedOut && this.leave(false));
    await remember();
    this.set({ session });
    void session.refresh();
  }

  private leave(signOutOwed: boolean): Promise<void> {
    const { session } = this.state;
    if (!session) return this.leaving;
    this.set({ session: null });
    const userId = session.state.user.id;
    return (this.leaving = (async () => {
      await session.close();
      // Another tab may have signed someone else in by now, and that record is theirs.
      const recorded = (await this.read())?.user;
      if (!recorded || recorded.id === userId) {
        await this.write({ user: null, tours: null, signOutOwed });
        if (!signOutOwed) await this.device.tokenStore?.write(null);
      }
      await this.wipe('only', userId);
    })());
  }

  private async settleSignOut(): Promise<void> {
    const stored = await this.read();
    if (!stored?.signOutOwed) return;
    const token = (await this.device.tokenStore?.read()) ?? null;
    const heard = await this.api(token, null, stored.serverUrl)
      .call(signOut)
      .then(
        () => true,
        (error: unknown) => failedWith(error, 'signedOut'),
      );
    if (!heard || this.state.session) return;
    await this.device.tokenStore?.write(null);
    await this.write({ ...stored, signOutOwed: false });
  }

  private async wipe(whose: 'only' | 'others than', userId: string): Promise<void> {
    const { journal, files } = this.device;
    const owner = { serverUrl: this.state.serverUrl, userId };
    const goes = (name: string, prefix: string): boolean =>
      name.startsWith(prefix) === (whose === 'only');
    for (const name of await journal.names().catch(() => [])) {
      if (isUsersJournal(name) && goes(name, journalPrefix(owner))) await journal.remove(name);
    }
    for (const name of await files.names().catch(() => [])) {
      if (goes(name, filePrefix(owner))) await files.remove(name);
    }
  }

  // A device whose disk refuses us still works while it is online, so neither of these throws.
  private async read(): Promise<AccountRecord | null> {
    await this.saving;
    const text = (await this.device.journal.read(RECORD).catch(() => null))?.entries.at(-1);
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), record), text);
    return parsed.success ? parsed.output : null;
  }

  private write(content: Omit<AccountRecord, 'serverUrl'>): Promise<unknown> {
    const text = JSON.stringify({ ...content, serverUrl: this.state.serverUrl });
    const { journal } = this.device;
    return (this.saving = this.saving.then(() => journal.replace(RECORD, text)).catch(() => null));
  }
}
