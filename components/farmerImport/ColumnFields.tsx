import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/common/Columns';
import { SelectBox } from '@/components/common/form/SelectBox';
import { SwitchRow } from '@/components/common/form/SwitchRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { Option } from '@/components/common/option';
import { PickerSheet } from '@/components/common/overlay/PickerSheet';
import { SectionHeader } from '@/components/common/SectionHeader';
import { getFieldLabel, truncateCell } from '@/components/farmerImport/describeCsvError';
import { assignColumn } from '@/documents/farmerTable/matchColumns';
import {
  type FarmerTable,
  getFirstDataRowIndex,
  getFirstRow,
  MAX_COLUMN_COUNT,
} from '@/documents/farmerTable/readFarmerTable';
import { FARMER_FIELDS, type FarmerField } from '@/documents/farmerTable/vocabulary';

const SAMPLE_ROW_COUNT = 3;

interface ColumnFieldsProps {
  table: FarmerTable;
  onChange: (table: FarmerTable) => void;
}

function listColumnOptions(table: FarmerTable, t: TFunction): Option<number | null>[] {
  const firstDataIndex = getFirstDataRowIndex(table);
  const sampleRows = table.rows.slice(firstDataIndex, firstDataIndex + SAMPLE_ROW_COUNT);
  return getFirstRow(table)
    .slice(0, MAX_COLUMN_COUNT)
    .map((heading, columnIndex) => ({
      value: columnIndex,
      label:
        (table.hasHeader && truncateCell(heading.trim())) ||
        t('farmerImport.columnNumber', { number: columnIndex + 1 }),
      description: truncateCell(sampleRows.flatMap((cells) => cells[columnIndex] || []).join(' · ')),
    }));
}

/** Shows which column fills each field, and lets the user choose another. */
export function ColumnFields({ table, onChange }: ColumnFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const [editedField, setEditedField] = useState<FarmerField>('name');
  const [isOpen, setIsOpen] = useState(false);
  const options = listColumnOptions(table, t);

  return (
    <View className="gap-2 border-b border-border pb-1">
      <SectionHeader title={t('farmerImport.columns')} />
      <Columns>
        {FARMER_FIELDS.map((field) => (
          <SelectBox
            key={field}
            label={getFieldLabel(field, t)}
            text={options.find((option) => option.value === table.columnIndexes[field])?.label}
            placeholder={t('common.none')}
            onPress={() => {
              setEditedField(field);
              setIsOpen(true);
            }}
          />
        ))}
      </Columns>
      <SwitchRow
        label={t('farmerImport.hasHeader')}
        isOn={table.hasHeader}
        onChange={(hasHeader) => onChange({ ...table, hasHeader })}
      />
      <PickerSheet
        title={getFieldLabel(editedField, t)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...options, { value: null, label: t('common.none') }]}
        value={table.columnIndexes[editedField] ?? null}
        onSelect={(columnIndex) => onChange({ ...table, ...assignColumn(table, editedField, columnIndex) })}
      />
    </View>
  );
}
