import { t } from '@lingui/core/macro';
import type { PlaceEdit } from '@tto/model/edits';
import { fullAddress } from '@tto/model/navigation';
import type { PlaceResult } from '@tto/model/place-search';
import type { TourRows } from '@tto/model/tour-rows';
import { useState, type ReactNode } from 'react';
import { newId } from '@/data/account';
import { useTour, useTourRows } from '@/data/tour';
import { WithClash } from '@/features/forms/fields';
import type { Bound } from '@/features/forms/use-editor';
import { Button } from '@/ui/button';
import { Card, Padded } from '@/ui/card';
import { PencilIcon, XIcon } from '@/ui/icons';
import { Line } from '@/ui/layout';
import { PickerField } from '@/ui/select';
import type { Whereabouts } from './city-input';
import { PlaceInputs, type PlaceEditor } from './place-inputs';
import { PlaceSearchSheet } from './place-search-sheet';

/** A new place that names no city is where its date is. One that a lost reply saved is edited. */
export function newPlaceToSave(
  rows: TourRows,
  place: PlaceEdit | undefined,
  fallback?: Whereabouts,
): PlaceEdit | undefined {
  if (!place) return undefined;
  const { city, country, timeZone } = place.city ? place : (fallback ?? place);
  return {
    ...place,
    city,
    country,
    timeZone,
    version: rows.get('place', place.id)?.version ?? null,
  };
}

interface Props {
  label: string;
  editor: PlaceEditor;
  placeId: Bound<string | null>;
  onFound?(found: Whereabouts): void;
  /** The form around it asks for the city. */
  withoutCity?: boolean;
}

/** Chooses one of the tour's places, or fills in a new one that is saved with the form. */
export function PlaceField({ label, editor, placeId, onFound, withoutCity }: Props): ReactNode {
  const { to } = useTour();
  const rows = useTourRows();
  const [searching, setSearching] = useState(false);
  const [fromList, setFromList] = useState(false);
  const draft = editor.field('place');
  const saved = rows.get('place', placeId.value);

  function pick({ source, region, placeId: savedId, ...fields }: PlaceResult): void {
    const id = savedId ?? newId();
    // A city is not yet a place: it still needs the name of the hall or the hotel.
    draft.onChange(
      savedId
        ? undefined
        : { ...fields, id, version: null, name: source === 'city' ? '' : fields.name },
    );
    placeId.onChange(id);
    setFromList(source === 'venue');
    setSearching(false);
    onFound?.(fields);
  }

  function clear(): void {
    draft.onChange(undefined);
    placeId.onChange(null);
  }

  return (
    <WithClash
      field={{ ...placeId, onChange: (id) => (draft.onChange(undefined), placeId.onChange(id)) }}
      describe={(id) => rows.get('place', id)?.name ?? ''}
    >
      <PickerField
        label={label}
        text={draft.value ? draft.value.name || t`New place` : (saved?.name ?? '')}
        placeholder={t`Search or paste a maps link`}
        hint={saved && fullAddress(saved)}
        error={placeId.error}
        onPress={() => setSearching(true)}
      />
      {draft.value && (
        <Card>
          <Padded>
            <PlaceInputs
              key={draft.value.id}
              editor={editor}
              place={draft.value}
              withoutCity={withoutCity}
              onFound={onFound}
              addressHint={
                fromList
                  ? t`This comes from a built-in list that nobody has verified. Check it before you save.`
                  : undefined
              }
            />
          </Padded>
        </Card>
      )}
      {placeId.value ? (
        <Line wrap>
          {saved && (
            <Button
              label={t`Edit place`}
              icon={PencilIcon}
              variant="quiet"
              href={to(`place/${saved.id}`)}
            />
          )}
          <Button
            label={t`Clear`}
            spoken={t`Clear ${label}`}
            icon={XIcon}
            variant="plain"
            onPress={clear}
          />
        </Line>
      ) : null}
      {searching && (
        <PlaceSearchSheet title={label} onPick={pick} onClose={() => setSearching(false)} />
      )}
    </WithClash>
  );
}
