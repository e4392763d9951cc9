/** How a join link reaches the phone app, which unlike a browser must be told the server. */
import { t } from '@lingui/core/macro';
import { appLink, serverOrigin } from '@tto/model/links';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { account, useAccount } from '@/data/account';
import { Button } from '@/ui/button';
import { SmartphoneIcon } from '@/ui/icons';
import { Welcome } from './welcome';

/** Takes the server from the link that opened the app, and never sends its secret to another. */
export function LinkedServer({ children }: { children: ReactNode }): ReactNode {
  const { server } = useGlobalSearchParams<{ server?: string }>();
  const { serverUrl, session } = useAccount();
  const wanted = server && Platform.OS !== 'web' ? serverOrigin(server) : undefined;
  useEffect(() => {
    if (wanted) account.setServer(wanted);
  }, [wanted, session]);

  if (!wanted || wanted === serverUrl) return children;
  if (!session) return null;
  return (
    <Welcome
      title={t`This link is for another server`}
      message={t`It leads to ${wanted}, and you are signed in to ${serverUrl}. Sign out under Account, then open it again.`}
    >
      <Button label={t`My tours`} variant="primary" href="/my-tours" />
    </Welcome>
  );
}

/** Offered by a phone's browser on the pages of join links. */
export function OpenInApp(): ReactNode {
  const url =
    Platform.OS === 'web' &&
    /Android|iPhone|iPad/.test(navigator.userAgent) &&
    appLink(location.href);
  return (
    url && (
      <Button
        label={t`Open in the phone app`}
        icon={SmartphoneIcon}
        variant="plain"
        onPress={() => Linking.openURL(url)}
      />
    )
  );
}
