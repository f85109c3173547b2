import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';

import { BorrowingSummary } from './BorrowingSummary';
import { InsufficientHistory } from './InsufficientHistory';
import { LoanList } from './LoanList';
import { useCreditOverview } from './queries';
import { ScoreHistory } from './ScoreHistory';
import { ScoreSummary } from './ScoreSummary';
import { ScoreTips } from './ScoreTips';

export function CreditDossierScreen({ navigation }: ScreenProps<'CreditDossier'>): ReactElement {
  const { t } = useLocalizer();
  const overviewQuery = useCreditOverview();
  const exportButton = overviewQuery.data?.assessment && (
    <Button
      label={t('credit.export.action')}
      icon="file-document-outline"
      onPress={() => navigation.navigate('DossierExport')}
    />
  );

  return (
    <Screen title={t('credit.title')} footer={exportButton}>
      <QueryView query={overviewQuery} skeleton="cards">
        {({ assessment, historySpan, loans, snapshots }) => (
          <ScrollBody>
            {assessment ? (
              <>
                <ScoreSummary assessment={assessment} />
                <BorrowingSummary assessment={assessment} />
                <ScoreTips assessment={assessment} />
              </>
            ) : (
              <InsufficientHistory historySpan={historySpan} />
            )}
            <LoanList loans={loans} />
            {snapshots.length > 0 && <ScoreHistory snapshots={snapshots} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
