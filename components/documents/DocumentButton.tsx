import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { DocumentExport, ExportDestination } from '@/components/documents/useDocumentExport';

const APPEARANCES = {
  whatsApp: { labelKey: 'documents.sendOnWhatsApp', icon: 'whatsapp', variant: 'accent' },
  shareSheet: { labelKey: 'common.share', icon: 'share-variant-outline', variant: 'primary' },
  printer: { labelKey: 'documents.print', icon: 'printer-outline', variant: 'outline' },
} as const;

interface DocumentButtonProps {
  documentExport: DocumentExport;
  destination: ExportDestination;
  /** Replaces the destination's default label. */
  label?: string;
}

export function DocumentButton({ documentExport, destination, label }: DocumentButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { labelKey, icon, variant } = APPEARANCES[destination];
  return (
    <Button
      label={label ?? t(labelKey)}
      icon={icon}
      variant={variant}
      isLoading={documentExport.pendingDestination === destination}
      onPress={() => documentExport.exportDocument(destination)}
    />
  );
}
