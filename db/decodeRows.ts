import type { GetColumnData } from 'drizzle-orm';
import { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A Drizzle selection of columns, and of groups of columns from a left join. */
export interface ColumnSelection {
  [key: string]: SQLiteColumn | Record<string, SQLiteColumn>;
}

/** The type of a single column ignores that a left join can make it `null`. */
export type DecodedRow<Selection> = {
  [Key in keyof Selection]: Selection[Key] extends SQLiteColumn
    ? GetColumnData<Selection[Key]>
    : DecodedRow<Selection[Key]> | null;
};

type Decoder = (values: readonly unknown[]) => unknown;

function createRowDecoder(selection: ColumnSelection, firstIndex: number): Decoder {
  const fields: { key: string; index: number; decodeField: Decoder }[] = [];
  let nextIndex = firstIndex;
  for (const [key, field] of Object.entries(selection)) {
    const index = nextIndex;
    if (field instanceof SQLiteColumn) {
      fields.push({ key, index, decodeField: (values) => field.mapFromDriverValue(values[index]) });
      nextIndex += 1;
    } else {
      fields.push({ key, index, decodeField: createRowDecoder(field, index) });
      nextIndex += Object.keys(field).length;
    }
  }
  const nullRow = Object.fromEntries<unknown>(fields.map(({ key }) => [key, null]));

  return (values) => {
    const row = { ...nullRow };
    for (const { key, index, decodeField } of fields) {
      if (values[index] !== null) row[key] = decodeField(values);
    }
    return row;
  };
}

/**
 * Builds rows from the `values()` of a query that starts with `selection`, several times faster than Drizzle's
 * `all()`. A group is `null` if its first column is NULL.
 */
export function decodeRows<Selection extends ColumnSelection>(
  selection: Selection,
  valueLists: readonly unknown[][],
): DecodedRow<Selection>[] {
  return valueLists.map(createRowDecoder(selection, 0)) as DecodedRow<Selection>[];
}
