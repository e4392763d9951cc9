import { t } from '@lingui/core/macro';
import { serverInfo } from '@tto/model/api/account';
import { requiredText } from '@tto/model/fields';
import { appLink, serverOrigin } from '@tto/model/links';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { account } from '@/data/account';
import { Prompt } from '@/features/forms/prompt';

/** For phones. A browser's server is the one that served the page. */
export function ServerAddress({ onDone }: { onDone(): void }): ReactNode {
  async function connect(typed: string): Promise<void> {
    const url = serverOrigin(typed);
    await account.api(null, null, url).call(serverInfo);
    account.setServer(url);
    onDone();
    const pasted = appLink(typed);
    if (pasted) router.replace(pasted.replace('tto:/', ''));
  }
  return (
    <Prompt
      label={t`Server address`}
      placeholder="tours.example.org"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      initial={account.state.serverUrl}
      schema={requiredText(400)}
      action={t`Continue`}
      submit={connect}
    />
  );
}
