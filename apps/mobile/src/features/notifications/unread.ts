import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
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

/** Marks the notice that led here, from the inbox or from a push. */
export function ReadOnArrival(): null {
  const { live } = useTour();
  const { read = '' } = useGlobalSearchParams<{ read?: string }>();
  const unread = useUnread().includes(read);
  useEffect(() => {
    if (unread) void live.receipts.markRead([read]);
  }, [live, read, unread]);
  return null;
}
