import { t } from '@lingui/core/macro';
import { matcher } from '@tto/model/search-text';
import { useState, type ReactNode } from 'react';
import { useMay, useRows, useTour } from '@/data/tour';
import { byName } from '@/features/team/names';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { PlusIcon, UserPlusIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/select';
import { Text } from '@/ui/text';
import { ContactRow, organizerCard, teamCard, type ContactCard } from './contact-row';

export function ContactsScreen(): ReactNode {
  const { to } = useTour();
  const mayEdit = useMay('contact.save');
  const [typed, setTyped] = useState('');
  const matches = matcher(typed);
  // A number is found as it is dialled at home, with its zero and its spaces.
  const digits = /^[\d\s+().-]{3,}$/.test(typed) && typed.replace(/\D/g, '').replace(/^0+/, '');
  const found = (cards: ContactCard[]): ContactCard[] =>
    byName(cards).filter(
      ({ name, role, email, phone }) =>
        matches(name, role, email) || (digits && phone.includes(digits)),
    );
  const team = found(useRows('membership').map(teamCard));
  const organizers = found(useRows('contact').map(organizerCard));
  const nobody = typed.trim()
    ? t`No organizer matches.`
    : t`Promoters and venue staff appear here once they are added.`;
  return (
    <Screen fixed title={t`Contacts`}>
      <SearchField label={t`Search contacts`} value={typed} onChangeText={setTyped} />
      <CardList
        sections={[
          {
            title: t`Team`,
            items: team,
            action: mayEdit && (
              <Button
                label={t`Invite or add`}
                icon={UserPlusIcon}
                variant="quiet"
                href={to('team')}
              />
            ),
          },
          {
            title: t`Organizers`,
            items: organizers,
            action: mayEdit && (
              <Button
                label={t`Add organizer`}
                icon={PlusIcon}
                variant="quiet"
                href={to('organizer/new')}
              />
            ),
          },
        ]}
        renderItem={(card) => <ContactRow card={card} />}
        footer={organizers.length === 0 ? <Text tone="muted">{nobody}</Text> : undefined}
      />
    </Screen>
  );
}
