import { t } from '@lingui/core/macro';
import { useCommand } from '@/data/use-task';
import { confirm, toast } from '@/ui/messages';

export function useNewInviteCode(): () => Promise<void> {
  const run = useCommand();
  return async () => {
    const message = t`The old code, link and QR code stop working. Everyone who has joined stays.`;
    const sure = await confirm({ title: t`Make a new code?`, message, confirmLabel: t`New code` });
    if (sure && (await run('tour.newInviteCode', {}))) toast(t`The invite code has changed`);
  };
}
