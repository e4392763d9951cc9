/** Keeps the server's idea of this device's pushes in step with its permission and its owner's wish. */
import { Observable } from '@tto/client/observable';
import type { Session } from '@tto/client/session';
import { registerDevice, serverInfo, unregisterDevice } from '@tto/model/api/account';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useObserved, useSession } from '@/data/account';
import { preferences } from '@/data/preferences';
import type { PushPermission } from '@/platform/capabilities';
import { push } from '@/platform/push';
import { onWake } from '@/platform/wake';

/** `failed`: it is allowed and wanted, but the device or the server would not take the token. */
export type PushStatus = Exclude<PushPermission, 'granted'> | 'on' | 'off' | 'failed' | 'checking';

class PushState extends Observable<{ status: PushStatus }> {
  private turn = Promise.resolve();

  settle({ api }: Session): Promise<void> {
    const step = async (): Promise<PushStatus> => {
      const [permission] = await Promise.all([push.permission(), preferences.loaded]);
      if (permission === 'unavailable') return permission;
      if (!preferences.state.notifications) {
        await Promise.allSettled([push.unsubscribe(), api.call(unregisterDevice)]);
        return 'off';
      }
      if (permission !== 'granted') return permission;
      await api.call(registerDevice, {
        body: await push.subscribe((await api.call(serverInfo)).webPushKey),
      });
      return 'on';
    };
    // With no signal, a device that was registered still is.
    const failure = (): PushStatus => (api.state.reach === 'online' ? 'failed' : 'on');
    return (this.turn = this.turn.then(async () =>
      this.set({ status: await step().catch(failure) }),
    ));
  }
}

const state = new PushState({ status: 'checking' });

export function usePush(): { status: PushStatus; turn(on: boolean): Promise<void> } {
  const session = useSession();
  async function turn(on: boolean): Promise<void> {
    preferences.change({ notifications: on });
    if (on) await push.ask();
    await state.settle(session);
  }
  return { status: useObserved(state, ({ status }) => status), turn };
}

/** Once, for as long as someone is signed in. */
export function usePushUpkeep(): void {
  const session = useSession();
  useEffect(() => {
    void state.settle(session);
    const stops = [
      onWake(() => state.state.status === 'on' || state.settle(session)),
      push.onOpen((url) => /^\/t\/[\w/?=-]+$/.test(url) && router.navigate(url)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session]);
}
