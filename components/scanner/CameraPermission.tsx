import type { ReactElement } from 'react';

import { SCAN_DOCUMENT_TYPES } from '@/api/assistant';
import type { Action } from '@/components/common/action';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { Permission } from '@/components/common/hooks/usePermission';
import { PermissionView } from '@/components/common/states/PermissionView';

const DOCUMENT_ICONS = { fuel_bill: 'gas-station', job_slip: 'receipt-text-outline' } as const;

export function CameraPermission({
  permission,
  typeAction,
}: {
  permission: Permission;
  typeAction: Action;
}): ReactElement {
  const { t } = useLocalizer();
  const isDenied = permission.status === 'denied';
  return (
    <PermissionView
      permission={permission}
      illustration="camera"
      title={t(isDenied ? 'scanner.permission.deniedTitle' : 'scanner.permission.title')}
      message={t(isDenied ? 'scanner.permission.deniedMessage' : 'scanner.permission.message')}
      benefits={[
        ...SCAN_DOCUMENT_TYPES.map((type) => ({
          icon: DOCUMENT_ICONS[type],
          title: t(`scanner.documents.${type}.title`),
          description: t(`scanner.documents.${type}.description`),
        })),
        {
          icon: 'shield-check-outline',
          title: t('assistant.youCheck.title'),
          description: t('assistant.youCheck.description'),
        },
      ]}
      alternative={typeAction}
    />
  );
}
