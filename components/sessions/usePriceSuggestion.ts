import { useState } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { SessionAppForm } from '@/components/sessions/sessionSchema';
import { suggestPrice, suggestUnit, type PriceSuggestion } from '@/db/repositories/sessionDefaults';
import { formatRupeeInput } from '@/domain/money';

interface PriceSuggestionState {
  /** Where the rate in the form came from; `null` when it is empty or the owner's own. */
  suggestion: PriceSuggestion | null;
  clearSuggestion: () => void;
  /** Call after the farmer or the unit changed. */
  refreshRate: () => void;
  /** Call after the implement changed. */
  refreshUnitAndRate: () => void;
}

/** Fills in the remembered unit and rate. It replaces neither a typed rate nor the unit of a typed measure. */
export function usePriceSuggestion(
  form: SessionAppForm,
  initialSuggestion: PriceSuggestion | null,
): PriceSuggestionState {
  const ledger = useLedger();
  const { language } = useLocalizer();
  const [suggestion, setSuggestion] = useState(initialSuggestion);

  const canReplaceRate = (): boolean => suggestion !== null || form.getValues('rate') === '';

  function refreshRate(): void {
    if (canReplaceRate()) {
      const nextSuggestion = suggestPrice(ledger, form.getValues());
      setSuggestion(nextSuggestion);
      form.setValue('rate', nextSuggestion ? formatRupeeInput(nextSuggestion.ratePaise, language) : '');
    }
    // These fields may now be hidden or refilled. The next save validates them again.
    form.clearErrors(['quantity', 'hours', 'minutes', 'rate']);
  }

  function refreshUnitAndRate(): void {
    const hasMeasure = form.getValues(['quantity', 'hours', 'minutes']).some((text) => text !== '');
    if (!hasMeasure && canReplaceRate()) form.setValue('unit', suggestUnit(ledger, form.getValues()));
    refreshRate();
  }

  return { suggestion, clearSuggestion: () => setSuggestion(null), refreshRate, refreshUnitAndRate };
}
