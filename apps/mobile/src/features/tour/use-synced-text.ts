import { t } from '@lingui/core/macro';
import { useSyncStatus } from '@/data/tour';
import { useNow } from '@/data/use-now';
import { formatMoment } from '@/i18n/format';

export function useSyncedText(): string {
  const { syncedAt } = useSyncStatus();
  const now = useNow();
  const time = syncedAt && formatMoment(syncedAt, now);
  return time ? t`Last synced ${time}` : '';
}
