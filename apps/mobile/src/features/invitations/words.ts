import { plural, t } from '@lingui/core/macro';
import type { Row } from '@tto/model/rows';
import type { Tone } from '@/ui/theme';

export function requestLook(status: Row<'invitationRequest'>['status']): {
  label: string;
  tone: Tone;
} {
  const looks = {
    pending: { label: t`Pending`, tone: 'accent' },
    approved: { label: t`Approved`, tone: 'good' },
    declined: { label: t`Declined`, tone: 'bad' },
    cancelled: { label: t`Cancelled`, tone: 'muted' },
  } as const;
  return looks[status];
}

export function placesText(places: number): string {
  return plural(places, { one: '# place', other: '# places' });
}
