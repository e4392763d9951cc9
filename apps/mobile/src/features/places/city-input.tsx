import { t } from '@lingui/core/macro';
import type { PlaceResult } from '@tto/model/place-search';
import { fold } from '@tto/model/search-text';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Input } from '@/features/forms/fields';
import type { Bound } from '@/features/forms/use-editor';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { regionText, usePlaceResults } from './use-place-search';

export type Whereabouts = Pick<PlaceResult, 'city' | 'country' | 'timeZone'>;

/** Free text, with suggestions that bring the country and the zone along. */
export function CityInput({
  field,
  onFound,
}: {
  field: Bound<string>;
  onFound(found: Whereabouts): void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const cities = usePlaceResults('cities', typed === field.value ? typed : '').value;

  // A name typed in full proposes its likeliest city, so that the last city's zone does not stay.
  const propose = useEffectEvent((best: PlaceResult) => {
    if (fold(best.city) === fold(field.value)) onFound({ ...best, city: field.value });
  });
  useEffect(() => {
    if (cities?.[0]) propose(cities[0]);
  }, [cities]);

  function onChange(text: string): void {
    setTyped(text);
    field.onChange(text);
  }

  function choose(city: PlaceResult): void {
    setTyped('');
    onFound(city);
  }

  return (
    <Column gap={6}>
      <Input
        label={t`City`}
        autoCapitalize="words"
        autoComplete="off"
        field={{ ...field, onChange }}
      />
      <Card>
        {cities?.map((city, n) => (
          <Row key={n} title={city.name} subtitle={regionText(city)} onPress={() => choose(city)} />
        ))}
      </Card>
    </Column>
  );
}
