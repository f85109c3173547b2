import { type ReactElement, useRef } from 'react';

import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SignedDocumentScreen } from '@/components/documents/SignedDocumentScreen';
import { type PdfDocument, useDocumentExport } from '@/components/documents/useDocumentExport';
import type { CreditAssessment } from '@/db/reports/credit';
import { loadDossier } from '@/db/reports/dossier';
import { saveCreditSnapshot } from '@/db/repositories/creditSnapshots';
import type { Localizer } from '@/i18n/localizer';

export function DossierExportScreen(): ReactElement {
  const { t } = useLocalizer();
  const ledger = useLedger();
  // A sync can change the ledger while the share sheet is open; the snapshot must hold the rendered figures.
  const renderedAssessmentRef = useRef<CreditAssessment | null>(null);

  async function createDocument(localizer: Localizer): Promise<PdfDocument> {
    const { renderDossier } = await import('@/documents/dossier/renderDossier');
    const dossier = loadDossier(ledger);
    renderedAssessmentRef.current = dossier.assessment;
    return {
      html: renderDossier(dossier, localizer),
      title: `${localizer.t('dossier.title')} ${dossier.period.to}`,
    };
  }

  function saveSnapshot(): void {
    if (renderedAssessmentRef.current) saveCreditSnapshot(ledger, renderedAssessmentRef.current);
  }

  const documentExport = useDocumentExport(createDocument, saveSnapshot);
  return (
    <SignedDocumentScreen
      title={t('credit.export.action')}
      illustration="bank"
      heading={t('credit.export.heading')}
      message={t('credit.export.message')}
      notice={t('credit.export.privacy')}
      documentExport={documentExport}
    />
  );
}
