import { useRef } from 'react';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { completeFuelAmounts } from '@/domain/fuelAmounts';

import { formatAmountTexts, parseAmountTexts, type AmountFieldName } from './amountTexts';
import type { FuelFillForm } from './fuelFillSchema';

/**
 * Returns the change handler of litres, price and total. Typing in one recalculates one of the other two:
 * a blank one, and otherwise the least recently typed.
 */
export function useAmountDerivation(form: FuelFillForm): (editedField: AmountFieldName) => void {
  const { language } = useLocalizer();
  // `formState` updates only the properties that a render has read.
  const { isSubmitted } = form.formState;
  const derivationOrderRef = useRef<AmountFieldName[]>(['totalPaise', 'litres', 'pricePerLitrePaise']);

  return (editedField) => {
    const texts = form.getValues();
    const otherFields = derivationOrderRef.current.filter((field) => field !== editedField);
    const candidates = [
      ...otherFields.filter((field) => texts[field] === ''),
      ...otherFields.filter((field) => texts[field] !== ''),
    ];
    derivationOrderRef.current = [...candidates, editedField];

    const [derivedField = 'totalPaise'] = candidates;
    const amounts = completeFuelAmounts({ ...parseAmountTexts(texts, language), [derivedField]: null });
    form.setValue(derivedField, amounts ? formatAmountTexts(amounts, language)[derivedField] : '');
    if (isSubmitted) void form.trigger(otherFields);
  };
}
