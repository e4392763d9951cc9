import { t } from '@lingui/core/macro';
import { profile, saveProfile } from '@tto/model/api/account';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import {
  account,
  SessionContext,
  useAccount,
  useObserved,
  useReach,
  useSession,
  useUser,
} from '@/data/account';
import { Prompt } from '@/features/forms/prompt';
import { usePushUpkeep } from '@/features/notifications/push-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { WifiOffIcon } from '@/ui/icons';
import { LinkedServer } from './linked-server';
import { SignInScreen } from './sign-in-screen';
import { Welcome } from './welcome';

/** Signing in takes the page's place and keeps its address, so a link still leads where it should. */
export function SignedInLayout(): ReactNode {
  const { session } = useAccount();
  if (!session)
    return (
      <LinkedServer>
        <SignInScreen />
      </LinkedServer>
    );
  return (
    <SessionContext key={session.state.user.id} value={session}>
      <SyncBanner />
      <NamedPages />
    </SessionContext>
  );
}

function NamedPages(): ReactNode {
  const session = useSession();
  usePushUpkeep();
  if (useUser().displayName) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Welcome
      title={t`What is your name?`}
      message={t`Your team sees it on schedules and rooming lists.`}
    >
      <Prompt
        label={t`Your name`}
        autoComplete="name"
        autoCapitalize="words"
        schema={profile.entries.displayName}
        action={t`Continue`}
        submit={async (displayName) =>
          session.setUser(await session.api.call(saveProfile, { body: { displayName } }))
        }
      />
      <Button label={t`Sign out`} variant="plain" onPress={() => account.signOut()} />
    </Welcome>
  );
}

function SyncBanner(): ReactNode {
  const reach = useReach();
  const stored = useObserved(useSession(), (state) => state.stored);
  if (reach === 'offline')
    return (
      <Banner
        strip
        kind="warning"
        icon={WifiOffIcon}
        text={t`You're offline. This is what was last synced.`}
      />
    );
  if (reach === 'slow')
    return (
      <Banner
        strip
        kind="warning"
        text={t`The server is slow to answer. This is what was last synced; still trying.`}
      />
    );
  return stored ? null : (
    <Banner
      strip
      kind="bad"
      text={t`This device’s storage is full or blocked, so changes will not be there offline.`}
    />
  );
}
