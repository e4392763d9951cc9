import type { Row } from '@tto/model/rows';
import { useRows, useTour } from '@/data/tour';

export interface Newcomer {
  noticeId: string;
  person: Row<'membership'>;
}

/** Those who have joined, and whom this admin has not yet looked at. */
export function useNewcomers(): Newcomer[] {
  const { live, me } = useTour();
  return useRows('noticeReceipt').flatMap(({ recipientId, noticeId, acknowledgedAt }) => {
    const notice =
      recipientId === me.id && !acknowledgedAt ? live.rows.get('notice', noticeId) : undefined;
    const person = notice?.type === 'joined' && live.rows.get('membership', notice.fromId);
    return person ? { noticeId, person } : [];
  });
}
