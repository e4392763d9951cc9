import { useObserved } from '@/data/account';
import { useRows, useTour } from '@/data/tour';

/** The ids of the notices that I have not read, on this device or another. */
export function useUnread(): string[] {
  const { live, me } = useTour();
  const waiting = useObserved(live.receipts, (state) => state.waiting);
  return useRows('noticeReceipt').flatMap(({ recipientId, readAt, noticeId }) =>
    recipientId === me.id && !readAt && !waiting.includes(noticeId) ? noticeId : [],
  );
}
