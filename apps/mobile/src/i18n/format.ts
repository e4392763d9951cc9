/** Dates and times as the reader's locale writes them. The device's own zone plays no part. */
import { t } from '@lingui/core/macro';
import { midnightUtc } from '@tto/model/calendar';
import type { DateOrder } from '@tto/model/typed-date';
import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, regionCode }] = getLocales();
const [{ uses24hourClock, firstWeekday }] = getCalendars();

const sample = new Date(Date.UTC(2001, 10, 22, 13));
const written = (options: Intl.DateTimeFormatOptions): string =>
  sample.toLocaleString(`${languageTag.split('-u-')[0]}-u-nu-latn`, {
    ...options,
    timeZone: 'UTC',
  });

export const region = regionCode ?? 'US';

export const dateOrder: DateOrder = /11\D+22/.test(written({ month: 'numeric', day: 'numeric' }))
  ? 'mdy'
  : 'dmy';

export const twelveHours = !(uses24hourClock ?? written({ hour: 'numeric' }).includes('13'));

/** 0 is Sunday. */
export const weekStart = firstWeekday ? firstWeekday - 1 : Number(dateOrder === 'dmy');

function formatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat(dateOrder === 'mdy' ? 'en-US' : 'en-GB', {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(midnightUtc(date));
  };
}

export const formatWeekday = formatter({ weekday: 'short' });
export const formatMonth = formatter({ month: 'long', year: 'numeric' });
export const formatDayAndMonth = formatter({ day: 'numeric', month: 'short' });
export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

export function formatDay(date: string): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

export function formatFullDay(date: string): string {
  return `${formatWeekday(date)} ${formatDate(date)}`;
}

export function formatRange(from: string, to: string): string {
  if (from === to) return formatDate(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${(sameYear ? formatDayAndMonth : formatDate)(from)} – ${formatDate(to)}`;
}

export function formatTime(time: string): string {
  if (!twelveHours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** For what happened on this device, and so is the one thing told by its own clock. */
export function formatMoment(instant: number, now: number): string {
  const local = (at: number): string =>
    new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString();
  const [date, time] = [local(instant).slice(0, 10), formatTime(local(instant).slice(11, 16))];
  return local(now).startsWith(date) ? time : `${formatDayAndMonth(date)}, ${time}`;
}

export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** The parts that there are, with a dot between them. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
