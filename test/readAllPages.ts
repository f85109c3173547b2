import type { Cursor, Page } from '@/db/page';

export function readAllPages<Item>(
  loadPage: (cursor: Cursor | null) => Page<Item>,
  cursor: Cursor | null = null,
): Item[] {
  const { items, nextCursor } = loadPage(cursor);
  return nextCursor ? [...items, ...readAllPages(loadPage, nextCursor)] : items;
}
