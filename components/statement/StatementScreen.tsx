import { type ReactElement, useState } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { DocumentButton } from '@/components/documents/DocumentButton';
import { DocumentLanguageField } from '@/components/documents/DocumentLanguageField';
import { useDocumentExport } from '@/components/documents/useDocumentExport';
import { FarmerLoader } from '@/components/farmers/FarmerLoader';
import { StatementPeriodField } from '@/components/statement/StatementPeriodField';
import { StatementPreview } from '@/components/statement/StatementPreview';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { loadFarmerStatement } from '@/db/repositories/farmerStatement';
import { buildStatementMessage } from '@/documents/farmerMessages';
import type { DateRange } from '@/domain/dates';

function StatementOptions({ farmer }: { farmer: FarmerBalance }): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const [range, setRange] = useState<DateRange | null>(null);
  const statementQuery = useLedgerQuery(['farmerStatement', farmer.id, range], () =>
    loadFarmerStatement(ledger, farmer.id, range),
  );
  const documentExport = useDocumentExport(async (localizer) => {
    const { renderStatement } = await import('@/documents/statement');
    const statement = loadFarmerStatement(ledger, farmer.id, range);
    return {
      html: await renderStatement(statement, localizer),
      title: `${farmer.name} - ${localizer.t('statement.title')} ${statement.issueDate}`,
      phone: farmer.phone,
      message: buildStatementMessage(statement, localizer),
    };
  });

  return (
    <Screen
      title={t('statement.title')}
      subtitle={farmer.name}
      headerAction={{
        icon: 'share-variant-outline',
        label: t('common.share'),
        onPress: () => documentExport.exportDocument('shareSheet'),
      }}
      footer={
        <>
          <DocumentButton documentExport={documentExport} destination="printer" />
          <DocumentButton documentExport={documentExport} destination="whatsApp" />
        </>
      }
    >
      <QueryView query={statementQuery} skeleton="cards">
        {(statement) => (
          <ScrollBody>
            <StatementPreview statement={statement} />
            <StatementPeriodField range={range} onChange={setRange} />
            <DocumentLanguageField documentExport={documentExport} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  return (
    <FarmerLoader farmerId={route.params.farmerId}>
      {(farmer) => <StatementOptions farmer={farmer} />}
    </FarmerLoader>
  );
}
