import { t } from '@lingui/core/macro';
import { rowsPointingAt } from '@tto/model/references';
import type { Row as TourRow } from '@tto/model/rows';
import { merged } from '@tto/model/team';
import type { ReactNode } from 'react';
import { useTourRows } from '@/data/tour';
import { useCommand } from '@/data/use-task';
import { countsOf } from '@/features/forms/use-deletion';
import { joinParts } from '@/i18n/format';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/messages';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { byName, roleName } from './names';

type Member = TourRow<'membership'>;

/** Ties someone who joined with the code to the person whom the admin had already entered. */
export function MergeSheet({
  newcomer,
  onMerged,
  onClose,
}: {
  newcomer: Member;
  onMerged(): unknown;
  onClose(): void;
}): ReactNode {
  const rows = useTourRows();
  const run = useCommand();
  const { name } = newcomer;

  async function merge(entered: Member): Promise<void> {
    const one = merged(entered, newcomer);
    const [other, plans] = [entered.name, countsOf(rowsPointingAt(rows, entered))];
    const details = joinParts(one.name, one.jobTitle, roleName(one.role), one.phone, one.email);
    const message = [
      t`They become one person: ${details}.`,
      plans && t`${name} gets what was planned for ${other}, private items included: ${plans}.`,
    ];
    if (
      !(await confirm({
        title: t`${name} is ${other}?`,
        message: message.filter(Boolean).join('\n\n'),
        confirmLabel: t`Merge`,
      }))
    )
      return;
    if (await run('person.merge', { newcomerId: newcomer.id, intoId: entered.id })) {
      onClose();
      onMerged();
    }
  }

  return (
    <Sheet title={t`Who is ${name}?`} onClose={onClose}>
      <Text tone="muted">{t`These people are in the tour, but have not joined.`}</Text>
      <Card>
        {byName(rows.all('membership')).map(
          (person) =>
            !person.userId && (
              <Row
                key={person.id}
                title={person.name}
                subtitle={person.jobTitle}
                onPress={() => merge(person)}
              />
            ),
        )}
      </Card>
    </Sheet>
  );
}
