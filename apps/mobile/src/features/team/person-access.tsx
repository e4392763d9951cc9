import { t } from '@lingui/core/macro';
import { issueLink } from '@tto/model/api/tours';
import type { Parsed } from '@tto/model/api/route';
import { personalLink } from '@tto/model/links';
import type { Row as TourRow } from '@tto/model/rows';
import { useState, type ReactNode } from 'react';
import { useSession } from '@/data/account';
import { useRows, useTour } from '@/data/tour';
import { useCommand, useTask } from '@/data/use-task';
import { formatDate } from '@/i18n/format';
import { Card, Section } from '@/ui/card';
import { LinkIcon, MergeIcon, ShieldIcon, UnlinkIcon } from '@/ui/icons';
import { confirm } from '@/ui/messages';
import { Row } from '@/ui/row';
import { goBack } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FieldNote } from '@/ui/text-field';
import { MergeSheet } from './merge-sheet';
import { LoopbackBanner, SharedLink } from './shared-link';
import { usePublicUrl } from './use-public-url';

type Props = { person: TourRow<'membership'> };

/** What an admin can do about someone's way in. Each takes effect at once, apart from Save. */
export function PersonAccess({ person }: Props): ReactNode {
  const { me, to } = useTour();
  const run = useCommand();
  const someoneUnjoined = useRows('membership').some(({ userId }) => !userId);
  const [merging, setMerging] = useState(false);
  const { id, name, userId } = person;
  const isAdmin = person.role === 'admin';
  const roleAction = isAdmin ? t`Make member` : t`Make admin`;

  async function changeRole(): Promise<void> {
    const question = isAdmin
      ? {
          title: t`Make ${name} a member?`,
          message: t`They can no longer edit the tour, and the personal links that they made stop working.`,
        }
      : {
          title: t`Make ${name} an admin?`,
          message: t`Admins read and edit everything, and can remove anyone, you included.`,
        };
    if (await confirm({ ...question, confirmLabel: roleAction }))
      await run('person.setRole', { id, role: isAdmin ? 'member' : 'admin' });
  }

  async function detach(): Promise<void> {
    const message = t`Their devices lose the tour and the invite code changes. Their calls and rooms stay, and you can then make them a new personal link.`;
    if (
      await confirm({
        title: t`Detach ${name} from their account?`,
        message,
        confirmLabel: t`Detach`,
        danger: true,
      })
    )
      await run('person.detach', { id });
  }

  return (
    <Section title={userId ? t`Has joined` : t`Has not joined`}>
      {!userId && <PersonalLink person={person} />}
      <Card>
        <Row icon={ShieldIcon} title={roleAction} onPress={changeRole} />
        {userId && someoneUnjoined && (
          <Row
            icon={MergeIcon}
            title={t`Merge with someone in the list`}
            subtitle={t`If you had entered them before they joined`}
            onPress={() => setMerging(true)}
          />
        )}
        {userId && id !== me.id && (
          <Row
            icon={UnlinkIcon}
            title={t`Detach from their account`}
            subtitle={t`For a lost phone`}
            onPress={detach}
          />
        )}
      </Card>
      {merging && (
        <MergeSheet
          newcomer={person}
          onMerged={() => goBack(to('team'))}
          onClose={() => setMerging(false)}
        />
      )}
    </Section>
  );
}

function PersonalLink({ person: { id, tourId, name } }: Props): ReactNode {
  const { api } = useSession();
  const { url, loopbackOnly } = usePublicUrl();
  const [link, setLink] = useState<Parsed<typeof issueLink.reply>>();
  const task = useTask();
  const issue = async (): Promise<void> =>
    setLink(await api.call(issueLink, { params: { id: tourId }, body: { membershipId: id } }));
  const until = link ? formatDate(link.expiresAt.slice(0, 10)) : '';
  return (
    <>
      <Card>
        <Row
          icon={LinkIcon}
          tone="accent"
          title={t`Make a personal link`}
          subtitle={t`They join with one tap, and need no email`}
          onPress={() => task.run(issue)}
        />
      </Card>
      <FieldNote error={task.error} />
      {link && (
        <Sheet title={t`Link for ${name}`} onClose={() => setLink(undefined)}>
          {loopbackOnly && <LoopbackBanner />}
          <Text tone="muted">{t`Whoever taps it first becomes ${name} in this tour. It works once, until ${until}, and replaces any earlier link.`}</Text>
          <SharedLink url={personalLink(url, link.secret)} />
        </Sheet>
      )}
    </>
  );
}
