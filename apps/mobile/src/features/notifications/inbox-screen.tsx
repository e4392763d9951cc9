import { t } from '@lingui/core/macro';
import { pageOfNotice } from '@tto/model/notices';
import type { Row as TourRow } from '@tto/model/rows';
import { compareText } from '@tto/model/tour-days';
import { groupBy } from '@tto/model/tour-rows';
import type { ReactNode } from 'react';
import { useMay, useTour, useTourRows } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { MorePage } from '@/features/tour/more-screen';
import { formatMoment, joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { BellIcon, CheckCheckIcon, PencilIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { PushBanner } from './push-banner';
import { useUnread } from './unread';
import { noticeLook } from './words';

type Notice = TourRow<'notice'>;

export function InboxScreen(): ReactNode {
  const { live, me, to } = useTour();
  const [rows, now, unread, maySend] = [
    useTourRows(),
    useNow(),
    useUnread(),
    useMay('notice.send'),
  ];
  const notices = [...rows.all('notice')].sort((a, b) => compareText(b.sentAt, a.sentAt));
  const receipts = groupBy(rows.all('noticeReceipt'), ({ noticeId }) => noticeId);
  const isMine = ({ recipients }: Notice): boolean => recipients.includes(me.id);
  const readAll = unread.length > 0 && (
    <Button
      label={t`Mark all read`}
      icon={CheckCheckIcon}
      variant="quiet"
      onPress={() => live.receipts.markRead(unread)}
    />
  );
  const sections = [
    { title: t`Inbox`, items: notices.filter(isMine), action: readAll },
    {
      title: t`Sent`,
      items: notices.filter(
        (notice) => !isMine(notice) && ['message', 'cancelled'].includes(notice.type),
      ),
    },
  ].filter(({ items }) => items.length > 0);

  function row(notice: Notice): ReactNode {
    const { id, sentAt, recipients } = notice;
    const { icon, title, detail } = noticeLook(rows, notice);
    const [read, all] = [
      receipts.get(id)?.filter(({ readAt }) => readAt).length ?? 0,
      recipients.length,
    ];
    const href = to(isMine(notice) ? pageOfNotice(notice) : `notice/${id}`);
    const isUnread = unread.includes(id);
    return (
      <Row
        href={href}
        icon={icon}
        title={title}
        subtitle={joinParts(
          isMine(notice) ? detail : t`Read by ${read} of ${all}`,
          formatMoment(Date.parse(sentAt), now),
        )}
        highlighted={isUnread}
        trailing={isUnread ? <Badge label={t`Unread`} tone="accent" /> : undefined}
      />
    );
  }

  return (
    <MorePage
      fixed
      title={t`Notifications`}
      actions={
        maySend && (
          <Button label={t`New notice`} icon={PencilIcon} variant="primary" href={to('compose')} />
        )
      }
    >
      <PushBanner />
      {sections.length === 0 ? (
        <EmptyState
          icon={BellIcon}
          title={t`Nothing yet`}
          message={t`Notices, cancelled dates and answers about guests arrive here.`}
        />
      ) : (
        <CardList sections={sections} renderItem={row} />
      )}
    </MorePage>
  );
}
