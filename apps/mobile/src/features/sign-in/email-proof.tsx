import { t } from '@lingui/core/macro';
import type { Api } from '@tto/client/api';
import { requestCode, typedCode } from '@tto/model/api/account';
import { emailAddress } from '@tto/model/fields';
import { useState, type ReactNode } from 'react';
import { useTask } from '@/data/use-task';
import { EMAIL_KEYS } from '@/features/forms/fields';
import { Prompt } from '@/features/forms/prompt';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Line } from '@/ui/layout';
import { toast } from '@/ui/messages';
import { FieldNote } from '@/ui/text-field';

interface Props {
  api: Api;
  action: string;
  submit(proof: { email: string; code: string }): Promise<unknown>;
}

/** Asks for an address, and then for the code that was sent to it. */
export function EmailProof({ api, action, submit }: Props): ReactNode {
  const [{ email, sentTo }, setSent] = useState<{ email: string; sentTo?: string }>({ email: '' });
  const resending = useTask();
  const send = async (to: string): Promise<void> =>
    setSent({ email: to, ...(await api.call(requestCode, { body: { email: to } })) });

  if (!sentTo) {
    return (
      <Prompt
        key="email"
        label={t`Email`}
        {...EMAIL_KEYS}
        autoComplete="email"
        initial={email}
        schema={emailAddress}
        action={t`Continue with email`}
        submit={send}
      />
    );
  }
  return (
    <>
      <Banner
        text={
          sentTo === 'mail'
            ? t`We sent a six-digit code to ${email}. It lasts ten minutes.`
            : t`This server sends no mail. The code for ${email} is printed in the terminal where the server runs. If that is not yours, ask your tour manager for a personal link.`
        }
      />
      <Prompt
        key="code"
        label={t`Six-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        schema={typedCode}
        action={action}
        submit={(code) => submit({ email, code })}
      />
      <Line wrap>
        <Button
          grow
          variant="quiet"
          label={t`Send a new code`}
          busy={resending.busy}
          onPress={() =>
            resending.run(() => send(email).then(() => toast(t`A new code is on its way`)))
          }
        />
        <Button grow variant="quiet" label={t`Change address`} onPress={() => setSent({ email })} />
      </Line>
      <FieldNote error={resending.error} />
    </>
  );
}
