import { t } from '@lingui/core/macro';
import { failedWith } from '@tto/client/api';
import { startPairing } from '@tto/model/api/account';
import { useEffect, useState, type ReactNode } from 'react';
import { account } from '@/data/account';
import { useFetched } from '@/data/use-fetched';
import { device } from '@/platform/device';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Waiting } from '@/ui/empty-state';
import { Text } from '@/ui/text';

const POLL_MS = 1500;

/** Shows a code, and signs in once a signed-in device has confirmed it. */
export function PairingCode(): ReactNode {
  const pairing = useFetched('pairing', () =>
    account.api().call(startPairing, { body: { device: device.name } }),
  );
  const [lapsed, setLapsed] = useState<string>();
  const { code = '', secret } = pairing.value ?? {};

  useEffect(() => {
    if (!secret) return;
    let timer: ReturnType<typeof setTimeout> | null = null;
    const poll = (): void => {
      timer = setTimeout(() => {
        account.signIn({ provider: 'device', secret }).catch((error: unknown) => {
          if (failedWith(error, 'wrongCode')) setLapsed(secret);
          else if (timer) poll();
        });
      }, POLL_MS);
    };
    poll();
    return () => {
      if (timer) clearTimeout(timer);
      timer = null;
    };
  }, [secret]);

  if (pairing.loading) return <Waiting />;
  if (pairing.error ?? lapsed === secret) {
    return (
      <Banner kind="bad" text={pairing.error ?? t`This code has expired.`}>
        <Button label={t`Get a new code`} variant="primary" onPress={pairing.reload} />
      </Banner>
    );
  }
  return (
    <>
      <Text variant="display" centred selectable>{`${code.slice(0, 4)} ${code.slice(4)}`}</Text>
      <Waiting label={t`Waiting for your other device. The code lasts five minutes.`} />
    </>
  );
}
