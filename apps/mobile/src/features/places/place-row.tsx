import { fullAddress } from '@tto/model/navigation';
import type { Row as TourRow } from '@tto/model/rows';
import type { ReactNode } from 'react';
import { PhoneNumber } from '@/features/contacts/contact-menu';
import { CopyableText } from '@/ui/copyable-text';
import { MapPinIcon } from '@/ui/icons';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { NavigateButton } from './navigate-button';

type Props = { place: TourRow<'place'> };

export function Address({ place }: Props): ReactNode {
  const address = fullAddress(place);
  return address ? (
    <CopyableText variant="small" tone="muted">
      {address}
    </CopyableText>
  ) : null;
}

/** How to get in, and whom to ring. */
export function PlaceDetails({ place: { name, accessInfo, phone } }: Props): ReactNode {
  if (!accessInfo && !phone) return null;
  return (
    <Column gap={0} style={{ paddingLeft: 46, paddingRight: 14, paddingBottom: phone ? 0 : 12 }}>
      {accessInfo !== '' && <CopyableText variant="small">{accessInfo}</CopyableText>}
      {phone !== '' && <PhoneNumber name={name} phone={phone} />}
    </Column>
  );
}

export function PlaceRow({ place }: Props): ReactNode {
  return (
    <Row
      icon={MapPinIcon}
      title={place.name}
      subtitle={<Address place={place} />}
      actions={<NavigateButton place={place} />}
    >
      <PlaceDetails place={place} />
    </Row>
  );
}
