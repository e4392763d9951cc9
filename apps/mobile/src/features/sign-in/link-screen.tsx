import { t } from '@lingui/core/macro';
import { claimLink, previewLink } from '@tto/model/api/tours';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { account, useAccount } from '@/data/account';
import { useFetched } from '@/data/use-fetched';
import { useTask } from '@/data/use-task';
import { Button } from '@/ui/button';
import { Waiting } from '@/ui/empty-state';
import { FieldNote } from '@/ui/text-field';
import { LinkedServer, OpenInApp } from './linked-server';
import { SignInScreen } from './sign-in-screen';
import { Welcome } from './welcome';

/** A personal link. Its secret is in the fragment, which no server logs; only the tap spends it. */
export function LinkScreen(): ReactNode {
  return (
    <LinkedServer>
      <PersonalLink />
    </LinkedServer>
  );
}

function PersonalLink(): ReactNode {
  const { '#': secret = '' } = useLocalSearchParams<{ '#': string }>();
  const { session, serverUrl } = useAccount();
  const [signingIn, setSigningIn] = useState(false);
  const link = useFetched(`${serverUrl} ${secret}`, () =>
    account.api().call(previewLink, { body: { secret: secret || '?' } }),
  );
  const joining = useTask();

  async function join(): Promise<void> {
    const tour = await session?.api.call(claimLink, { body: { secret } });
    if (tour) session?.addTour(tour);
    router.replace(`/t/${tour?.id ?? (await account.signIn({ provider: 'link', secret }))}`);
  }

  if ((signingIn || !serverUrl) && !session) return <SignInScreen />;
  if (link.loading) return <Waiting />;
  if (!link.value) {
    return (
      <Welcome title={t`This link did not open`} message={link.error ?? ''}>
        <Button label={t`Try again`} onPress={link.reload} />
        <Button label={session ? t`My tours` : t`Sign in`} variant="primary" href="/" />
      </Welcome>
    );
  }
  const { tourName, personName } = link.value;
  const accountName = session?.state.user.displayName || (session?.state.user.signInEmail ?? '');
  return (
    <Welcome
      title={t`Join ${tourName}`}
      message={
        session
          ? t`This link is for ${personName}. It will add their place in the tour to your account, ${accountName}.`
          : t`This link is for ${personName}, and works once. You need no password.`
      }
    >
      <Button
        label={t`Join as ${personName}`}
        variant="primary"
        busy={joining.busy}
        onPress={() => joining.run(join)}
      />
      <FieldNote error={joining.error} />
      {session ? (
        <Button label={t`Not now`} variant="quiet" href="/" />
      ) : (
        <Button
          label={t`I already have an account`}
          variant="quiet"
          onPress={() => setSigningIn(true)}
        />
      )}
      <OpenInApp />
    </Welcome>
  );
}
