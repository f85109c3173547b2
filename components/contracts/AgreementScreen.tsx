import type { ReactElement } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { SignedDocumentScreen } from '@/components/documents/SignedDocumentScreen';
import { useDocumentExport } from '@/components/documents/useDocumentExport';
import { loadAgreement } from '@/db/reports/agreement';

export function AgreementScreen({ route }: ScreenProps<'Agreement'>): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  const documentExport = useDocumentExport(async (localizer) => {
    const { renderAgreement } = await import('@/documents/agreement/renderAgreement');
    const agreement = loadAgreement(ledger, route.params.contractId);
    return {
      html: await renderAgreement(agreement, localizer),
      title: `${localizer.t('contracts.agreement.title')} ${agreement.farmer.name}`,
    };
  });

  return (
    <SignedDocumentScreen
      title={t('contracts.agreement.title')}
      illustration="handshake"
      heading={t('contracts.agreement.heading')}
      message={t('contracts.agreement.message')}
      notice={t('contracts.agreement.disclaimer')}
      documentExport={documentExport}
    />
  );
}
