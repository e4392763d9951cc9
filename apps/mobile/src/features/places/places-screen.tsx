import { t } from '@lingui/core/macro';
import { fullAddress } from '@tto/model/navigation';
import { matchPlaces } from '@tto/model/place-search';
import { useState, type ReactNode } from 'react';
import { useRows, useTour } from '@/data/tour';
import { Allowed } from '@/features/forms/editor-route';
import { byName } from '@/features/team/names';
import { MorePage } from '@/features/tour/more-screen';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { MapPinIcon, PlusIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/select';

export function PlacesScreen(): ReactNode {
  const { to } = useTour();
  const places = byName(useRows('place'));
  const [typed, setTyped] = useState('');
  const items = typed.trim() ? matchPlaces(places, typed) : places;
  return (
    <Allowed command="place.save">
      <MorePage
        fixed
        title={t`Places`}
        actions={
          <Button label={t`Add place`} icon={PlusIcon} variant="primary" href={to('place/new')} />
        }
      >
        {places.length === 0 ? (
          <EmptyState
            icon={MapPinIcon}
            title={t`No places yet`}
            message={t`Venues and hotels gather here as you add them to dates.`}
          />
        ) : (
          <>
            <SearchField label={t`Search places`} value={typed} onChangeText={setTyped} />
            <CardList
              sections={[
                {
                  title: items.length > 0 ? t`Venues, hotels and others` : t`Nothing matches`,
                  items,
                },
              ]}
              renderItem={(place) => (
                <Row
                  href={to(`place/${place.id}`)}
                  title={place.name}
                  subtitle={fullAddress(place)}
                  trailing={
                    place.precision === 'exact' ? undefined : <Badge label={t`No exact pin`} />
                  }
                />
              )}
            />
          </>
        )}
      </MorePage>
    </Allowed>
  );
}
