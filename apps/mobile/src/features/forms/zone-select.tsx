import { t } from '@lingui/core/macro';
import { isCalendarDate } from '@tto/model/calendar';
import { matcher } from '@tto/model/search-text';
import { instantOf, timeZoneNames, zoneLabel, zonesOfCountry } from '@tto/model/time';
import type { ReactNode } from 'react';
import { useRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { zoneCity } from '@/i18n/zone-city';
import { Select, type Option } from '@/ui/select';
import { WithClash } from './fields';
import type { Bound } from './use-editor';

/** The country's zones come first, then the tour's. */
export function ZoneSelect({
  field,
  date,
  country,
}: {
  field: Bound<string>;
  date: string;
  country: string | null;
}): ReactNode {
  const dates = useRows('showDate');
  const now = useNow();
  const describe = (zone: string): string => {
    if (!zone) return '';
    const city = zoneCity(zone);
    const label = zoneLabel(isCalendarDate(date) ? instantOf(date, '12:00', zone) : now, zone);
    return t`${city} time (${label})`;
  };
  const find = (typed: string): Option[] => {
    const matches = matcher(typed);
    const named = timeZoneNames().filter((zone) => zone === 'UTC' || /^(?!Etc\/)\w+\//.test(zone));
    const zones = new Set([
      ...(country ? zonesOfCountry(country) : []),
      ...dates.map(({ timeZone }) => timeZone),
      ...named,
    ]);
    return [...zones]
      .map((zone) => ({ value: zone, label: describe(zone), detail: zone.replaceAll('_', ' ') }))
      .filter(({ label, detail }) => matches(label, detail));
  };
  return (
    <WithClash field={field} describe={describe}>
      <Select
        label={t`Time zone`}
        {...field}
        text={describe(field.value)}
        find={find}
        hint={field.value ? undefined : t`Choosing a place or a city fills this in.`}
      />
    </WithClash>
  );
}
