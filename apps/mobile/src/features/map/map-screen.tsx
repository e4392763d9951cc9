import { plural, t } from '@lingui/core/macro';
import { tourMap, visitsOf } from '@tto/model/map-pins';
import { todayOf } from '@tto/model/tour-days';
import { RowSet } from '@tto/model/tour-rows';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReach } from '@/data/account';
import { useRows, useTourRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { useServerInfo } from '@/data/use-server-info';
import { setPageTitle } from '@/platform/page';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { Fallback } from '@/ui/fallback';
import { LayersIcon, ListIcon, MapIcon, XIcon } from '@/ui/icons';
import { Line } from '@/ui/layout';
import { toast } from '@/ui/messages';
import { Screen } from '@/ui/screen';
import { MapView } from './map-view';
import { Callout, StopRow } from './pin-row';

export function MapScreen(): ReactNode {
  const [dates, places, stays] = [useRows('showDate'), useRows('place'), useRows('lodging')];
  const today = todayOf(dates, useNow())?.date ?? '';
  const map = useMemo(
    () => tourMap(new RowSet([...dates, ...places, ...stays]), today),
    [dates, places, stays, today],
  );
  const offline = useReach() !== 'online';
  const styleUrl = useServerInfo()?.mapStyleUrl;
  const [shown, setShown] = useState<'map' | 'list' | 'failed'>('map');
  const [streets, setStreets] = useState(false);
  const [selected, setSelected] = useState<string[]>([]);
  useFocusEffect(useCallback(() => setPageTitle(t`Map`), []));

  if (shown !== 'map' || map.pins.length === 0) {
    return (
      <StopList
        today={today}
        failed={shown === 'failed'}
        onMap={map.pins.length > 0 ? () => setShown('map') : undefined}
      />
    );
  }

  function loseStreets(): void {
    setStreets(false);
    toast(t`The street map did not load`);
  }

  const callouts = map.pins.filter(({ id }) => selected.includes(id));
  const close = (
    <IconButton label={t`Close`} icon={XIcon} variant="plain" onPress={() => setSelected([])} />
  );
  return (
    <View style={styles.fill}>
      <Fallback onFail={() => setShown('failed')}>
        <MapView
          {...map}
          selected={selected}
          onSelect={(pins) => setSelected(pins.map(({ id }) => id))}
          streets={streets && styleUrl ? { styleUrl, onFail: loseStreets } : null}
        />
      </Fallback>
      <Line wrap style={styles.top}>
        <Button
          label={t`List`}
          icon={ListIcon}
          variant="floating"
          onPress={() => setShown('list')}
        />
        {styleUrl && (
          <Button
            label={streets ? t`Outline` : t`Streets`}
            icon={LayersIcon}
            variant="floating"
            onPress={() => setStreets(!streets)}
          />
        )}
      </Line>
      <View style={styles.bottom}>
        {offline && callouts.length === 0 && (
          <Banner text={t`Street maps need a signal. The outline and the list work without one.`}>
            <Button label={t`Show the list`} variant="quiet" onPress={() => setShown('list')} />
          </Banner>
        )}
        <ScrollView>
          <Card>
            {callouts.map((pin, n) => (
              <Callout key={pin.id} stop={pin} actions={n === 0 && close} />
            ))}
          </Card>
        </ScrollView>
      </View>
    </View>
  );
}

/** Every venue and hotel in date order, those with no pin too. */
function StopList({
  today,
  failed,
  onMap,
}: {
  today: string;
  failed: boolean;
  onMap?(): void;
}): ReactNode {
  const rows = useTourRows();
  const stops = visitsOf(rows, today).flatMap(({ kind, placeId, from, showDate }, n) => {
    const place = rows.get('place', placeId);
    return place ? { id: String(n), kind, place, showDate, date: from } : [];
  });
  const unpinned = new Set(stops.map(({ place }) => place).filter(({ lat }) => lat === null)).size;
  return (
    <Screen
      fixed
      title={t`Map`}
      subtitle={
        unpinned
          ? plural(unpinned, { one: '# place has no pin', other: '# places have no pin' })
          : undefined
      }
      actions={onMap && <Button label={t`Show the map`} icon={MapIcon} onPress={onMap} />}
    >
      {failed && (
        <Banner kind="warning" text={t`The map could not be drawn, so here is the list.`} />
      )}
      {stops.length === 0 ? (
        <EmptyState
          icon={MapIcon}
          title={t`Nothing on the map yet`}
          message={t`Each date’s venue and hotel gets a pin here.`}
        />
      ) : (
        <CardList
          sections={[{ title: t`Venues and hotels`, items: stops }]}
          startAt={stops.find(({ date }) => date >= today)?.id}
          renderItem={(stop) => <StopRow stop={stop} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { position: 'absolute', top: 16, left: 16, maxWidth: '75%' },
  bottom: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 20,
    maxWidth: 440,
    maxHeight: '55%',
  },
});
