import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { account, useAccount } from '@/data/account';
import { device } from '@/platform/device';
import { Button } from '@/ui/button';
import { MonitorSmartphoneIcon } from '@/ui/icons';
import { EmailProof } from './email-proof';
import { OpenInApp } from './linked-server';
import { PairingCode } from './pairing-code';
import { ServerAddress } from './server-address';
import { Welcome } from './welcome';

export function SignInScreen(): ReactNode {
  const { serverUrl } = useAccount();
  const [way, setWay] = useState<'email' | 'device' | 'server'>('email');

  if (!serverUrl || way === 'server') {
    return (
      <Welcome
        title={t`Where is your tour?`}
        message={t`Each company runs its own server. Type its address, or open the link that your tour manager sent you.`}
      >
        <ServerAddress onDone={() => setWay('email')} />
      </Welcome>
    );
  }
  if (way === 'device') {
    return (
      <Welcome
        title={t`Use your other device`}
        message={t`Where you are signed in, open Account, choose “Sign in another device” and type this code.`}
      >
        <PairingCode />
        <Button
          label={t`Sign in by email instead`}
          variant="quiet"
          onPress={() => setWay('email')}
        />
      </Welcome>
    );
  }
  const host = serverUrl.replace(/^https?:\/\//, '');
  return (
    <Welcome
      title={t`Sign in`}
      message={t`Dates, calls, venues and hotels in one place. Current for everyone, and readable with no signal.`}
    >
      <EmailProof
        api={account.api()}
        action={t`Sign in`}
        submit={(proof) => account.signIn({ provider: 'email', ...proof })}
      />
      <Button
        label={t`I am signed in on another device`}
        icon={MonitorSmartphoneIcon}
        onPress={() => setWay('device')}
      />
      {device.tokenStore && (
        <Button label={t`Server: ${host}`} variant="plain" onPress={() => setWay('server')} />
      )}
      <OpenInApp />
    </Welcome>
  );
}
