import type { ReactElement } from 'react';

import { useLocalizer } from './hooks/useLocalizer';
import { SectionHeader } from './SectionHeader';

interface ArchivableListProps<Item> {
  items: Item[];
  /** Returns a keyed element. */
  renderItem: (item: Item) => ReactElement;
}

/** The active items, then the archived ones under a heading. */
export function ArchivableList<Item extends { archived: boolean }>({
  items,
  renderItem,
}: ArchivableListProps<Item>): ReactElement {
  const { t } = useLocalizer();
  const archivedItems = items.filter((item) => item.archived);
  return (
    <>
      {items.filter((item) => !item.archived).map(renderItem)}
      {archivedItems.length > 0 && <SectionHeader title={t('common.archived')} />}
      {archivedItems.map(renderItem)}
    </>
  );
}
