import { t } from '@lingui/core/macro';
import { fullAddress } from '@tto/model/navigation';
import { readPastedPin } from '@tto/model/pasted-pin';
import {
  MAX_PLACE_RESULTS,
  ownPlaceResults,
  UNSAVED,
  type PlaceResult,
} from '@tto/model/place-search';
import { useState, type ReactNode } from 'react';
import { useRows } from '@/data/tour';
import { useServerInfo } from '@/data/use-server-info';
import { joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Waiting } from '@/ui/empty-state';
import { GlobeIcon, MapPinIcon, PencilIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { FieldNote } from '@/ui/text-field';
import { BLANK_PLACE } from './blank-place';
import { regionText, useLocate, usePlaceResults } from './use-place-search';

const UNPLACED = { ...UNSAVED, ...BLANK_PLACE, source: 'online' } as const;

function sourceName(source: PlaceResult['source']): string {
  return {
    tour: t`This tour`,
    otherTour: t`Your tours`,
    venue: t`Venue`,
    airport: t`Airport`,
    city: t`City`,
    online: t`Online`,
  }[source];
}

/** "La Soierie, 21 quai des Fileuses" is a name and an address; "21 quai des Fileuses" is both. */
function asTyped(text: string): PlaceResult {
  const [name = '', ...rest] = text.split(',').map((part) => part.trim());
  return { ...UNPLACED, name, address: /\d/.test(name) ? text : rest.join(', ') };
}

export function PlaceSearchSheet({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(result: PlaceResult): void;
  onClose(): void;
}): ReactNode {
  const locate = useLocate();
  const [typed, setTyped] = useState('');
  const [askedOnline, setAskedOnline] = useState('');
  const text = typed.trim();
  const pin = readPastedPin(text);
  const isOnline = text !== '' && askedOnline === text;
  const bundled = usePlaceResults('places', pin ? '' : text);
  const online = usePlaceResults('online', isOnline ? text : '');
  const mayGoOnline = useServerInfo()?.onlineSearch;

  // The tour's own places come from the cache, at once and with no signal.
  const own = ownPlaceResults(useRows('place'), text);
  const others = (bundled.value ?? []).filter(({ source }) => source !== 'tour');
  const results = isOnline ? (online.value ?? []) : [...own, ...others].slice(0, MAX_PLACE_RESULTS);

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={t`Search places`}
        placeholder={t`Name, city, address or maps link`}
        value={typed}
        onChangeText={setTyped}
      />
      {pin === 'linkWithoutPin' && <FieldNote error={linkWithoutPin()} />}
      <Card>
        {results.map((result, n) => (
          <Row
            key={n}
            title={result.name}
            subtitle={
              result.address
                ? fullAddress(result)
                : joinParts(result.source !== 'city' && result.city, regionText(result))
            }
            trailing={<Badge label={sourceName(result.source)} />}
            onPress={() => onPick(result)}
          />
        ))}
      </Card>
      {online.loading && <Waiting label={t`Searching online…`} />}
      <FieldNote
        error={online.error ?? bundled.error}
        hint={online.value?.length === 0 ? t`Nothing was found online.` : undefined}
      />
      <Card>
        {pin && pin !== 'linkWithoutPin' && (
          <Row
            icon={MapPinIcon}
            tone="accent"
            title={t`Use this pin`}
            subtitle={joinParts(pin.name, `${pin.lat}, ${pin.lng}`)}
            onPress={async () =>
              onPick({ ...UNPLACED, ...pin, ...(await locate(pin)), precision: 'exact' })
            }
          />
        )}
        {text !== '' && !pin && mayGoOnline && (!isOnline || online.error) && (
          <Row
            icon={GlobeIcon}
            title={t`Search online`}
            subtitle={t`Sends this text to an OpenStreetMap search service`}
            onPress={() => (isOnline ? online.reload() : setAskedOnline(text))}
          />
        )}
        {text !== '' && !pin && (
          <Row
            icon={PencilIcon}
            title={t`Use “${text}”`}
            subtitle={t`Type the name and address yourself`}
            onPress={() => onPick(asTyped(text))}
          />
        )}
      </Card>
      {isOnline && <FieldNote hint={t`Results © OpenStreetMap contributors, through Photon.`} />}
      {text === '' && (
        <FieldNote
          hint={t`Your own places come first, then cities, airports and well-known halls. You can also paste coordinates.`}
        />
      )}
    </Sheet>
  );
}

export function linkWithoutPin(): string {
  return t`This link holds no position. Open it, then paste the full address from the browser, or the coordinates.`;
}
