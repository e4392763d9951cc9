/** Arithmetic on `YYYY-MM-DD` strings. UTC is only the ruler here: no zone is involved. */

export const DAY_MS = 86_400_000;

export function midnightUtc(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function dateAtUtc(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  const instant = midnightUtc(text);
  return !Number.isNaN(instant) && dateAtUtc(instant) === text;
}

export function calendarDate(year: number, month: number, day: number): string | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

export function addDays(date: string, days: number): string {
  return dateAtUtc(midnightUtc(date) + days * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((midnightUtc(to) - midnightUtc(from)) / DAY_MS);
}
