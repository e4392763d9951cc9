import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import type { Way } from '@/platform/capabilities';
import { dial } from '@/platform/dial';
import { MailIcon, MessageSquareIcon, PhoneIcon, type Icon } from '@/ui/icons';
import { toast } from '@/ui/messages';

export interface WayToReach {
  label: string;
  spoken: string;
  icon: Icon;
  disabled: boolean;
  onPress(): unknown;
}

let asking: ReturnType<typeof dial.abilities> | undefined;

/** What this device cannot do is shown disabled. */
export function useWays(name: string): (way: Way, to: string) => WayToReach {
  const [able, setAble] = useState<Record<Way, boolean>>();
  useEffect(() => void (asking ??= dial.abilities()).then(setAble), []);
  const looks = {
    sms: { label: t`SMS`, spoken: t`SMS ${name}`, icon: MessageSquareIcon },
    call: { label: t`Call`, spoken: t`Call ${name}`, icon: PhoneIcon },
    email: { label: t`Email`, spoken: t`Email ${name}`, icon: MailIcon },
  };
  return (way, to) => ({
    ...looks[way],
    disabled: able?.[way] === false,
    onPress: () => dial[way](to).catch(() => toast(t`No app on this device would open for that.`)),
  });
}
