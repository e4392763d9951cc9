import { plural, t } from '@lingui/core/macro';
import { takesRequests } from '@tto/model/invitations';
import type { PersonalDay } from '@tto/model/personal-day';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMay, useTour } from '@/data/tour';
import { ContactRow, organizerCard } from '@/features/contacts/contact-row';
import { DocumentRow } from '@/features/documents/document-row';
import { useUnread } from '@/features/notifications/unread';
import { IconButton } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { BellIcon, PlusIcon, TicketIcon } from '@/ui/icons';
import { Dot } from '@/ui/badge';
import { Row } from '@/ui/row';

/** What hangs on a date besides its plan: organizers, documents and guests. */
export function DayExtras({
  day: { showDate, organizers, documents },
  now,
}: {
  day: PersonalDay;
  now: number;
}): ReactNode {
  const { to } = useTour();
  const mayAdd = useMay('document.save');
  const forDate = (page: string): string => to(`${page}?date=${showDate.id}`);
  const hasShow = showDate.status === 'confirmed' || showDate.status === 'option';
  return (
    <>
      {(documents.length > 0 || mayAdd) && (
        <Section title={t`Documents`}>
          <Card>
            {documents.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
            {mayAdd && (
              <Row
                icon={PlusIcon}
                tone="accent"
                title={t`Add document`}
                href={forDate('document/new')}
                trailing={false}
              />
            )}
          </Card>
        </Section>
      )}
      {(organizers.length > 0 || mayAdd) && (
        <Section title={t`Organizers`}>
          <Card>
            {organizers.map((contact) => (
              <ContactRow key={contact.id} card={organizerCard(contact)} />
            ))}
            {mayAdd && (
              <Row
                icon={PlusIcon}
                tone="accent"
                title={t`Add organizer`}
                href={forDate('organizer/new')}
                trailing={false}
              />
            )}
          </Card>
        </Section>
      )}
      {hasShow && takesRequests(showDate, now) && (
        <Card>
          <Row icon={TicketIcon} title={t`Request guest places`} href={forDate('request')} />
        </Card>
      )}
    </>
  );
}

export function InboxBell(): ReactNode {
  const unread = useUnread().length;
  const label = plural(unread, {
    0: 'Notifications',
    one: 'Notifications: # unread',
    other: 'Notifications: # unread',
  });
  return (
    <View>
      <IconButton
        label={label}
        icon={BellIcon}
        variant="plain"
        href={useTour().to('notifications')}
      />
      {unread > 0 && <Dot inset={7} />}
    </View>
  );
}
