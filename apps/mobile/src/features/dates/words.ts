import { t } from '@lingui/core/macro';
import type { DateStatus } from '@tto/model/entities/show-date';
import type { Row } from '@tto/model/rows';
import { formatDay, joinParts } from '@/i18n/format';
import type { Tone } from '@/ui/theme';

export function statusLook(status: DateStatus): { label: string; tone: Tone } {
  const looks: Record<DateStatus, { label: string; tone: Tone }> = {
    confirmed: { label: t`Confirmed`, tone: 'good' },
    option: { label: t`Option`, tone: 'accent' },
    cancelled: { label: t`Cancelled`, tone: 'bad' },
    dayOff: { label: t`Day off`, tone: 'muted' },
    travel: { label: t`Travel`, tone: 'travel' },
  };
  return looks[status] ?? looks.option;
}

type Named = Pick<Row<'showDate'>, 'city' | 'title' | 'status'>;

/** What a date is called: its city or, on the road, where it leads. */
export function dateName({ city, title, status }: Named): string {
  return (status === 'travel' ? title || city : city || title) || statusLook(status).label;
}

/** The title, unless it already serves as the name. */
export function dateTitle(showDate: Named): string {
  return showDate.title === dateName(showDate) ? '' : showDate.title;
}

export function dateLine(showDate: Row<'showDate'>): string {
  return joinParts(formatDay(showDate.date), dateName(showDate));
}
