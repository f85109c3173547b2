import type { TFunction } from 'i18next';

import type { Option } from '@/components/common/option';
import { ImplementIcon } from '@/components/fleet/ImplementIcon';
import { getImplementName } from '@/components/fleet/implementName';
import type { Implement } from '@/domain/entities';

export function buildImplementOption(implement: Implement, t: TFunction): Option<string> {
  return {
    value: implement.id,
    label: getImplementName(implement, t),
    leading: <ImplementIcon kind={implement.kind} />,
  };
}
