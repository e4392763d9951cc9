import type { Row } from '@tto/model/rows';
import { matcher } from '@tto/model/search-text';
import type { ReactNode } from 'react';
import { useTourRows } from '@/data/tour';
import { Select, type Option } from '@/ui/select';
import type { FieldFrame } from '@/ui/text-field';
import { dateLine } from './words';

interface Props extends FieldFrame {
  dates: readonly Row<'showDate'>[];
  value: string | null;
  /** The label of choosing no date, where that is allowed. */
  none?: string;
  onChange(id: string | null): void;
}

/** Picks one of the tour's dates by its day, city or venue. */
export function DateSelect({ dates, none, onChange, ...field }: Props): ReactNode {
  const rows = useTourRows();
  const chosen = rows.get('showDate', field.value);
  const find = (typed: string): Option[] => {
    const matches = matcher(typed);
    const options = dates.map((date) => ({
      value: date.id,
      label: dateLine(date),
      detail: rows.get('place', date.venueId)?.name ?? '',
    }));
    return [...(none ? [{ value: '', label: none, detail: '' }] : []), ...options].filter(
      ({ label, detail }) => matches(label, detail),
    );
  };
  return (
    <Select
      {...field}
      text={chosen ? dateLine(chosen) : (none ?? '')}
      find={find}
      onChange={(id) => onChange(id || null)}
    />
  );
}
