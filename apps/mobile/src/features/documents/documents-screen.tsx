import { t } from '@lingui/core/macro';
import { documentCategories } from '@tto/model/entities/document';
import type { Row } from '@tto/model/rows';
import { matcher } from '@tto/model/search-text';
import { compareText } from '@tto/model/tour-days';
import { useState, type ReactNode } from 'react';
import { useMay, useTour, useTourRows } from '@/data/tour';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card-list';
import { EmptyState } from '@/ui/empty-state';
import { FileTextIcon, UploadIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/select';
import { FieldNote } from '@/ui/text-field';
import { DocumentRow } from './document-row';
import { categoryName } from './words';

const WORTH_SEARCHING = 8;

export function DocumentsScreen(): ReactNode {
  const { to } = useTour();
  const rows = useTourRows();
  const mayAdd = useMay('document.save');
  const [typed, setTyped] = useState('');
  const all = rows.all('document');
  const add = mayAdd && (
    <Button label={t`Upload`} icon={UploadIcon} variant="primary" href={to('document/new')} />
  );

  if (all.length === 0) {
    return (
      <Screen title={t`Documents`}>
        <EmptyState
          icon={FileTextIcon}
          title={t`No documents yet`}
          message={
            mayAdd
              ? t`Add technical sheets for everyone, and tickets for whoever travels on them.`
              : t`Tickets and technical sheets appear here, and are kept for when you have no signal.`
          }
        >
          {add}
        </EmptyState>
      </Screen>
    );
  }
  const dateOf = ({ showDateId }: Row<'document'>): Row<'showDate'> | undefined =>
    rows.get('showDate', showDateId);
  const matches = matcher(typed);
  const found = all
    .filter((document) => matches(document.title, dateOf(document)?.city ?? ''))
    .sort(
      (a, b) =>
        compareText(dateOf(a)?.date ?? '', dateOf(b)?.date ?? '') || a.title.localeCompare(b.title),
    );
  const sections = documentCategories.map((category) => ({
    title: categoryName(category),
    items: found.filter((document) => document.category === category),
  }));
  return (
    <Screen fixed title={t`Documents`} actions={add}>
      {(all.length > WORTH_SEARCHING || typed !== '') && (
        <SearchField label={t`Search documents`} value={typed} onChangeText={setTyped} />
      )}
      <FieldNote hint={found.length === 0 ? t`Nothing matches. Try fewer letters.` : undefined} />
      <CardList
        sections={sections.filter(({ items }) => items.length > 0)}
        renderItem={(document) => <DocumentRow document={document} withDate />}
      />
    </Screen>
  );
}
