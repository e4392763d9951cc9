import { t } from '@lingui/core/macro';
import { confirmPairing, previewPairing, typedCode } from '@tto/model/api/account';
import type { ReactNode } from 'react';
import { useSession } from '@/data/account';
import { CODE_KEYS, PromptSheet } from '@/features/forms/prompt';
import { confirm, toast } from '@/ui/messages';

export function PairingSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useSession();

  async function pair(code: string): Promise<void> {
    const device = (await api.call(previewPairing, { body: { code } })).device || t`that device`;
    const message = t`It gets into your account and all your tours. Go on only if it is in front of you, never with a code that someone sent you.`;
    if (!(await confirm({ title: t`Sign in on ${device}?`, message, confirmLabel: t`Sign it in` })))
      return;
    await api.call(confirmPairing, { body: { code } });
    toast(t`The other device is signing in`);
  }

  return (
    <PromptSheet
      title={t`Sign in another device`}
      label={t`Code shown on the new device`}
      hint={t`There, choose “I am signed in on another device”.`}
      {...CODE_KEYS}
      schema={typedCode}
      action={t`Continue`}
      submit={pair}
      onClose={onClose}
    />
  );
}
