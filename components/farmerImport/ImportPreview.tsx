import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { ColumnFields } from '@/components/farmerImport/ColumnFields';
import { describeCsvError, getFieldLabel } from '@/components/farmerImport/describeCsvError';
import { ImportSummary } from '@/components/farmerImport/ImportSummary';
import type { ImportPlan } from '@/components/farmerImport/useFarmerImport';
import { describeFarmer } from '@/components/farmers/describeFarmer';
import type { PlannedFarmer } from '@/db/repositories/farmerImport';
import type { FarmerCsvError } from '@/documents/farmerTable/parseRow';
import type { FarmerTable } from '@/documents/farmerTable/readFarmerTable';
import { formatPhone } from '@/domain/phone';

interface ImportPreviewProps {
  plan: ImportPlan;
  onTableChange: (table: FarmerTable) => void;
}

function ErrorRow({ error }: { error: FarmerCsvError }): ReactElement {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const location = [
    t('farmerImport.row', { number: error.rowNumber }),
    error.field && getFieldLabel(error.field, t),
  ];
  return (
    <ListRow
      leading={!isNarrow && <IconDisc icon="alert-circle-outline" tone="danger" />}
      title={location.filter(Boolean).join(' · ')}
      subtitle={describeCsvError(error, t)}
    />
  );
}

function PlannedFarmerRow({ farmer }: { farmer: PlannedFarmer }): ReactElement {
  const { t, format } = useLocalizer();
  const { name, village, fatherName = null, phone, dueDate } = farmer;
  const lines = [describeFarmer({ village, fatherName }, t), phone && formatPhone(phone)];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        farmer.isExisting ? (
          <Badge label={t('farmerImport.existing')} />
        ) : (
          <RowValue value={format.rupees(farmer.openingDuePaise)} caption={dueDate && format.date(dueDate)} />
        )
      }
    />
  );
}

export function ImportPreview({ plan, onTableChange }: ImportPreviewProps): ReactElement {
  const rowErrors = plan.errors.filter((error) => error.rowNumber !== null);
  const [areColumnsExpanded, setAreColumnsExpanded] = useState(false);
  // The column fields fill a small screen, so they start collapsed when there are row errors to show.
  const areColumnsVisible = areColumnsExpanded || rowErrors.length === 0;

  function changeTable(table: FarmerTable): void {
    setAreColumnsExpanded(true);
    onTableChange(table);
  }

  return (
    <FlashList<PlannedFarmer | FarmerCsvError>
      data={rowErrors.length > 0 ? rowErrors : plan.farmers}
      renderItem={({ item }) =>
        'reason' in item ? <ErrorRow error={item} /> : <PlannedFarmerRow farmer={item} />
      }
      ListHeaderComponent={
        <View className="gap-2 pt-1">
          <ImportSummary
            plan={plan}
            onShowColumns={areColumnsVisible ? undefined : () => setAreColumnsExpanded(true)}
          />
          {areColumnsVisible && <ColumnFields table={plan.table} onChange={changeTable} />}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
    />
  );
}
