import { decodeRows } from '@/db/decodeRows';
import { farmers, farmImplements } from '@/db/schema';

const selection = {
  name: farmers.name,
  implement: { kind: farmImplements.kind, name: farmImplements.name },
  archived: farmers.archived,
};

it('decodes the columns before, inside and after a group', () => {
  expect(decodeRows(selection, [['Ramesh', 'plough', null, 1]])).toEqual([
    { name: 'Ramesh', implement: { kind: 'plough', name: null }, archived: true },
  ]);
});

it('decodes a group without a joined row as null', () => {
  expect(decodeRows(selection, [['Ramesh', null, null, 0]])).toEqual([
    { name: 'Ramesh', implement: null, archived: false },
  ]);
});
