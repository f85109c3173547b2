import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Action } from '../action';
import { Button } from '../Button';
import type { Option } from '../option';
import { OptionRow } from '../OptionRow';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { useDeferredAction } from './useDeferredAction';

export interface PickerContentProps<Value> {
  options: readonly Option<Value>[];
  /** Shown above the options, such as a `SearchBox`. */
  header?: ReactNode;
  /** Shown when `options` is empty. */
  empty?: ReactElement;
  /** An "add new" button below the options. It runs once the sheet is hidden. */
  addAction?: Action;
}

interface PickerSheetProps<Value> extends SheetProps, PickerContentProps<Value> {
  value: Value | null;
  /** Called once the sheet is hidden. */
  onSelect: (value: Value) => void;
}

export function PickerSheet<Value>({
  options,
  value,
  onSelect,
  header,
  empty,
  addAction,
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onHidden={runDeferredAction}>
      {header}
      {/* FlashList needs a parent of known height; a sheet takes its height from its content. */}
      <FlatList
        data={options}
        extraData={value}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={empty}
        renderItem={({ item: option }) => (
          <OptionRow
            {...option}
            isSelected={option.value === value}
            onPress={() => closeThenRun(() => onSelect(option.value))}
          />
        )}
      />
      {addAction && (
        <Button
          variant="outline"
          icon="plus"
          {...addAction}
          onPress={() => closeThenRun(addAction.onPress)}
        />
      )}
    </BottomSheet>
  );
}
