import { plural, t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useRows, useTour } from '@/data/tour';
import { useCommand } from '@/data/use-task';
import { Allowed } from '@/features/forms/editor-route';
import { MorePage } from '@/features/tour/more-screen';
import { joinParts } from '@/i18n/format';
import { Avatar, Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/card';
import { PlusIcon, UserPlusIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { InviteCard } from './invite-card';
import { MergeSheet } from './merge-sheet';
import { byName, roleName } from './names';
import { useNewcomers, type Newcomer } from './use-newcomers';

export function TeamScreen(): ReactNode {
  const { me, to } = useTour();
  const team = byName(useRows('membership'));
  const newcomers = useNewcomers();
  return (
    <Allowed command="person.save">
      <MorePage
        title={t`Team`}
        actions={
          <Button label={t`Add person`} icon={PlusIcon} variant="primary" href={to('person/new')} />
        }
      >
        {newcomers.map((newcomer) => (
          <JoinedBanner
            key={newcomer.noticeId}
            {...newcomer}
            mayMerge={team.some(({ userId }) => !userId)}
          />
        ))}
        <InviteCard />
        <Section title={plural(team.length, { one: '# person', other: '# people' })}>
          <Card>
            {team.map(({ id, name, jobTitle, role, userId }) => (
              <Row
                key={id}
                href={to(`person/${id}`)}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={joinParts(id === me.id && t`You`, jobTitle, !userId && t`Has not joined`)}
                trailing={
                  role === 'admin' ? <Badge label={roleName(role)} tone="accent" /> : undefined
                }
              />
            ))}
          </Card>
        </Section>
      </MorePage>
    </Allowed>
  );
}

function JoinedBanner({ noticeId, person, mayMerge }: Newcomer & { mayMerge: boolean }): ReactNode {
  const run = useCommand();
  const [merging, setMerging] = useState(false);
  const dismiss = (): unknown => run('notice.mark', { noticeIds: [noticeId], as: 'acknowledged' });
  const { name } = person;
  return (
    <>
      <Banner kind="warning" icon={UserPlusIcon} text={t`${name} has joined the tour.`}>
        <Button label={t`OK`} onPress={dismiss} />
        {mayMerge && (
          <Button label={t`Already in my list`} variant="quiet" onPress={() => setMerging(true)} />
        )}
      </Banner>
      {merging && (
        <MergeSheet newcomer={person} onMerged={dismiss} onClose={() => setMerging(false)} />
      )}
    </>
  );
}
