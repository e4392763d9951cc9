import { t } from '@lingui/core/macro';
import type { Row as TourRow } from '@tto/model/rows';
import type { ReactNode } from 'react';
import { useObserved } from '@/data/account';
import { useTour, useTourRows } from '@/data/tour';
import { dateLine } from '@/features/dates/words';
import { audienceText } from '@/features/team/names';
import { joinParts } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { FileTextIcon, ImageIcon, TicketIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { sizeText, viewableType } from './words';

export function DocumentRow({
  document,
  withDate,
}: {
  document: TourRow<'document'>;
  withDate?: boolean;
}): ReactNode {
  const { live, to } = useTour();
  const rows = useTourRows();
  const kept = useObserved(live.files, (state) => state.kept.has(live.files.nameOf(document)));
  const { id, title, category, visibleTo, sizeBytes } = document;
  const showDate = withDate && rows.get('showDate', document.showDateId);
  const readers = audienceText(rows, visibleTo, t`admins only`);
  return (
    <Row
      href={to(`view/${id}`)}
      icon={
        category === 'travel'
          ? TicketIcon
          : viewableType(document)?.startsWith('image')
            ? ImageIcon
            : FileTextIcon
      }
      title={title}
      subtitle={joinParts(
        showDate && dateLine(showDate),
        !visibleTo.everyone && t`For ${readers}`,
        sizeText(sizeBytes),
      )}
      trailing={kept ? <Badge label={t`Saved offline`} tone="good" /> : undefined}
    />
  );
}
