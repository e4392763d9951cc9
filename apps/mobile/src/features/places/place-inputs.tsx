import { t } from '@lingui/core/macro';
import type { PlaceEdit } from '@tto/model/edits';
import { readPastedPin } from '@tto/model/pasted-pin';
import { fold } from '@tto/model/search-text';
import { useState, type ReactNode } from 'react';
import { Input } from '@/features/forms/fields';
import type { Bound, Editor } from '@/features/forms/use-editor';
import { IconButton } from '@/ui/button';
import { MapPinIcon, XIcon } from '@/ui/icons';
import { TextField } from '@/ui/text-field';
import { CityInput, type Whereabouts } from './city-input';
import { linkWithoutPin } from './place-search-sheet';
import { useLocate } from './use-place-search';

/** Any form that holds a place under `place`. */
export type PlaceEditor = Pick<Editor<{ place?: PlaceEdit }>, 'field'>;

type Pin = Pick<PlaceEdit, 'lat' | 'lng' | 'precision'>;

const NO_PIN: Pin = { lat: null, lng: null, precision: null };

interface Props {
  editor: PlaceEditor;
  place: PlaceEdit;
  addressHint?: string;
  withoutCity?: boolean;
  onFound?(found: Whereabouts): void;
}

export function PlaceInputs({
  editor,
  place,
  addressHint,
  withoutCity,
  onFound,
}: Props): ReactNode {
  const locate = useLocate();
  const [pasted, setPasted] = useState('');
  // What the pin was set for. It goes when that is retyped, and returns if the typing is undone.
  const [pinned, setPinned] = useState<PlaceEdit>(place);

  function change(fields: Partial<PlaceEdit>): void {
    const { value = place, onChange } = editor.field('place');
    onChange({ ...value, ...fields });
  }

  function retype(fields: Partial<PlaceEdit>): void {
    const next = { ...place, ...fields };
    const moved = (part: 'address' | 'city'): boolean =>
      pinned[part] !== '' && fold(pinned[part]) !== fold(next[part]);
    const { lat, lng, precision } = moved(pinned.precision === 'exact' ? 'address' : 'city')
      ? NO_PIN
      : pinned;
    change({ ...fields, lat, lng, precision });
  }

  function setPin(pin: Pin): void {
    setPinned({ ...place, ...pin });
    change(pin);
  }

  async function paste(text: string): Promise<void> {
    setPasted(text);
    const pin = readPastedPin(text);
    if (!pin || pin === 'linkWithoutPin') return;
    setPin({ lat: pin.lat, lng: pin.lng, precision: 'exact' });
    const found = await locate(pin);
    if (!found.timeZone) return;
    change({ ...found, city: place.city || found.city });
    onFound?.({ ...found, city: place.city || found.city });
  }

  const clashOf = ({ clash }: Bound<string | undefined>): Bound<string>['clash'] =>
    clash && { theirs: clash.theirs ?? '' };
  const text = (name: 'name' | 'address' | 'city'): Bound<string> => ({
    value: place[name],
    error: editor.field(`place.${name}`).error,
    clash: clashOf(editor.field(`place.${name}`)),
    onChange: (value) => retype({ [name]: value }),
  });
  const pin = readPastedPin(pasted);
  const position = `${place.lat}, ${place.lng}`;
  const exact = place.precision === 'exact';
  return (
    <>
      <Input label={t`Name`} autoCapitalize="words" autoComplete="off" field={text('name')} />
      <Input label={t`Address`} hint={addressHint} autoComplete="off" field={text('address')} />
      {!withoutCity && (
        <CityInput
          field={text('city')}
          onFound={({ city, country, timeZone }) => {
            retype({ city, country, timeZone });
            onFound?.({ city, country, timeZone });
          }}
        />
      )}
      <TextField
        label={t`Pin`}
        icon={MapPinIcon}
        placeholder={exact ? position : t`Paste coordinates or a maps link`}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={paste}
        onBlur={() => pin && pin !== 'linkWithoutPin' && setPasted('')}
        error={
          pin === 'linkWithoutPin'
            ? linkWithoutPin()
            : pasted && !pin
              ? t`Give coordinates such as 48.8702, 2.3283.`
              : undefined
        }
        hint={
          exact ? t`Navigate leads to ${position}.` : t`No exact pin: Navigate goes by the address.`
        }
        trailing={
          exact && (
            <IconButton
              label={t`Remove pin`}
              icon={XIcon}
              variant="plain"
              onPress={() => setPin(NO_PIN)}
            />
          )
        }
      />
    </>
  );
}
