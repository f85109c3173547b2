import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import type { FieldBinding } from '@/components/common/form/fieldProps';
import { SelectBox } from '@/components/common/form/SelectBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { PickerSheet } from '@/components/common/overlay/PickerSheet';
import { SearchBox } from '@/components/common/SearchBox';
import { describeFarmer } from '@/components/farmers/describeFarmer';
import { NewFarmerSheet } from '@/components/farmers/NewFarmerSheet';
import { useFarmerBalance, useFarmerOptions } from '@/components/farmers/queries';

interface FarmerFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  /** Defaults to "Farmer". */
  label?: string;
  hint?: string | null;
  isUncertain?: boolean;
  /** A name from voice or a scan that matched no farmer. It is offered as a new farmer. */
  suggestedName?: string | null;
  /** Called for the user's choice only, after the form holds it. */
  onChange?: (farmerId: string) => void;
}

/** Picks or creates a farmer. The form value is the farmer's id, or `null`. */
export function FarmerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isUncertain,
  suggestedName,
  onChange,
}: FarmerFieldProps<Values, Output>): ReactElement {
  const { t } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const [openSheet, setOpenSheet] = useState<'picker' | 'form' | null>(null);
  const [search, setSearch] = useState('');
  const [newFarmerText, setNewFarmerText] = useState('');
  const { data: selectedFarmer } = useFarmerBalance(field.value);
  const { data: matchingFarmers = [] } = useFarmerOptions(search);
  const fieldLabel = label ?? t('common.farmer');
  const unmatchedText = search || (suggestedName ?? '');
  const closeSheet = (): void => setOpenSheet(null);

  function openPicker(): void {
    setSearch('');
    setOpenSheet('picker');
  }

  function openForm(): void {
    if (unmatchedText) setNewFarmerText(unmatchedText);
    setOpenSheet('form');
  }

  function selectFarmer(farmerId: string): void {
    closeSheet();
    field.onChange(farmerId);
    onChange?.(farmerId);
  }

  return (
    <>
      <SelectBox
        label={fieldLabel}
        hint={hint}
        isUncertain={isUncertain}
        text={selectedFarmer?.name}
        detail={selectedFarmer && describeFarmer(selectedFarmer, t)}
        errorMessage={fieldState.error?.message}
        onPress={openPicker}
      />
      <PickerSheet<string>
        title={fieldLabel}
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        header={<SearchBox placeholder={t('farmers.searchPlaceholder')} onSearch={setSearch} />}
        options={matchingFarmers.map((farmer) => ({
          value: farmer.id,
          label: farmer.name,
          description: describeFarmer(farmer, t),
          leading: <Avatar name={farmer.name} />,
        }))}
        empty={
          <AppText tone="secondary" className="py-4 text-center">
            {t(search ? 'common.noResults.title' : 'farmers.empty.title')}
          </AppText>
        }
        value={field.value}
        onSelect={selectFarmer}
        addAction={{
          label: unmatchedText ? t('farmers.addNamed', { name: unmatchedText }) : t('farmers.add'),
          onPress: openForm,
        }}
      />
      <NewFarmerSheet
        key={newFarmerText}
        initialText={newFarmerText}
        isOpen={openSheet === 'form'}
        onClose={closeSheet}
        onCreated={selectFarmer}
      />
    </>
  );
}
