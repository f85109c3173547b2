import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SummaryCard } from '@/components/common/SummaryCard';
import { describeCsvError } from '@/components/farmerImport/describeCsvError';
import type { ImportPlan } from '@/components/farmerImport/useFarmerImport';
import { sumPaise } from '@/domain/money';

interface ImportSummaryProps {
  plan: ImportPlan;
  /** Omitted while the column fields are visible. */
  onShowColumns?: () => void;
}

/** The total that the import would add, or the reason why it would add nothing. */
export function ImportSummary({
  plan: { farmers, errors, table },
  onShowColumns,
}: ImportSummaryProps): ReactElement {
  const { t, format } = useLocalizer();
  const fileError = errors.find((error) => error.rowNumber === null);
  if (fileError) return <Banner tone="warning" title={describeCsvError(fileError, t)} />;
  if (errors.length > 0) {
    return (
      <Banner
        tone="danger"
        title={t('farmerImport.problemCount', { number: format.number(errors.length) })}
        message={t('farmerImport.problemHint')}
        action={onShowColumns && { label: t('farmerImport.checkColumns'), onPress: onShowColumns }}
      />
    );
  }

  const newFarmers = farmers.filter((farmer) => !farmer.isExisting);
  const existingCount = farmers.length - newFarmers.length;
  if (newFarmers.length === 0) return <Banner tone="success" title={t('farmerImport.nothingNew')} />;
  return (
    <>
      <SummaryCard>
        <AppText tone="inverse">{t('terms.adjustmentKinds.opening_due')}</AppText>
        <FittedText variant="display" tone="inverse">
          {format.rupees(sumPaise(newFarmers.map((farmer) => farmer.openingDuePaise)))}
        </FittedText>
        <AppText variant="label" tone="inverse">
          {t('farmerImport.newCount', { number: format.number(newFarmers.length) })}
        </AppText>
        {existingCount > 0 && (
          <AppText variant="caption" tone="inverse">
            {t('farmerImport.existingCount', { number: format.number(existingCount) })}
          </AppText>
        )}
      </SummaryCard>
      {table.columnIndexes.openingDue === undefined && (
        <Banner tone="warning" message={t('farmerImport.noDueColumn')} />
      )}
    </>
  );
}
