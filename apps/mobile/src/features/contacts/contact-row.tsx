import { t } from '@lingui/core/macro';
import type { Row as TourRow } from '@tto/model/rows';
import type { ReactNode } from 'react';
import { useMay, useTour } from '@/data/tour';
import { roleName } from '@/features/team/names';
import { joinParts } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Line } from '@/ui/layout';
import { Row } from '@/ui/row';
import { EmailAddress, PhoneNumber } from './contact-menu';
import { useWays } from './ways';

/** What a list shows of someone, in the party or outside it. */
export interface ContactCard {
  id: string;
  name: string;
  role: string;
  phone: string;
  email: string;
  editor: 'person' | 'organizer';
}

export function teamCard({
  id,
  name,
  phone,
  email,
  jobTitle,
  role,
  userId,
}: TourRow<'membership'>): ContactCard {
  return {
    id,
    name,
    phone,
    email,
    editor: 'person',
    role: joinParts(jobTitle, userId ? roleName(role) : t`Has not joined`),
  };
}

export function organizerCard({
  id,
  name,
  phone,
  email,
  role,
  company,
}: TourRow<'contact'>): ContactCard {
  return { id, name, phone, email, editor: 'organizer', role: joinParts(role, company) };
}

export function ContactRow({
  card: { id, name, role, phone, email, editor },
}: {
  card: ContactCard;
}): ReactNode {
  const { to } = useTour();
  const reach = useWays(name);
  return (
    <Row
      href={useMay('contact.save') ? to(`${editor}/${id}`) : undefined}
      title={name}
      subtitle={role}
      actions={
        <>
          {phone !== '' && <IconButton {...reach('sms', phone)} />}
          {phone !== '' && <IconButton {...reach('call', phone)} />}
          {email !== '' && <IconButton {...reach('email', email)} />}
        </>
      }
    >
      {phone || email ? (
        <Line wrap gap={0} style={{ paddingHorizontal: 14, marginTop: -10, columnGap: 16 }}>
          {phone !== '' && <PhoneNumber name={name} phone={phone} />}
          {email !== '' && <EmailAddress name={name} email={email} />}
        </Line>
      ) : null}
    </Row>
  );
}
