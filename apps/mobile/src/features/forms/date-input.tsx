import { t } from '@lingui/core/macro';
import { isCalendarDate } from '@tto/model/calendar';
import { parseDate } from '@tto/model/typed-date';
import { useState, type ReactNode } from 'react';
import { dateOrder, formatDayAndMonth, formatFullDay } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { CalendarDaysIcon } from '@/ui/icons';
import { Sheet } from '@/ui/sheet';
import { TypedInput } from './fields';
import { MonthCalendar } from './month-calendar';
import type { Bound } from './use-editor';

/** `near` gives the year to a date that is typed without one, and the month in which to pick. */
export function DateInput({
  field,
  label,
  near,
}: {
  field: Bound<string>;
  label: string;
  near: string;
}): ReactNode {
  const [picking, setPicking] = useState(false);
  const example = formatDayAndMonth(near);
  const chosen = isCalendarDate(field.value) ? field.value : null;
  return (
    <>
      <TypedInput
        field={field}
        label={label}
        placeholder={t`e.g. ${example}`}
        parse={(text) => parseDate(text, dateOrder, near) ?? text.trim()}
        format={(value) => (isCalendarDate(value) ? formatFullDay(value) : value ? null : '')}
        trailing={
          <IconButton
            label={t`Pick from a calendar`}
            icon={CalendarDaysIcon}
            variant="plain"
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <Sheet title={label} onClose={() => setPicking(false)}>
          <MonthCalendar
            start={chosen ?? near}
            chosen={chosen}
            onPick={(date) => {
              setPicking(false);
              field.onChange(date);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
