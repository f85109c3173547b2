import type { TFunction } from 'i18next';

import { describeFarmer } from '@/components/farmers/describeFarmer';
import type { FarmerIdentity } from '@/components/farmers/farmerSchema';
import type { Ledger } from '@/db/ledger';
import { findDuplicateFarmer } from '@/db/repositories/farmers';
import { formatPhone } from '@/domain/phone';

/** Returns the warning to show before saving `identity`, or `null` when no other farmer resembles it. */
export function findDuplicateWarning(
  ledger: Ledger,
  identity: FarmerIdentity,
  t: TFunction,
  farmerId?: string,
): { title: string; message: string } | null {
  const duplicate = findDuplicateFarmer(ledger, identity, farmerId);
  if (!duplicate) return null;
  const details = [
    duplicate.name,
    describeFarmer(duplicate, t),
    duplicate.phone && formatPhone(duplicate.phone),
  ];
  return {
    title: t('farmers.duplicate.title'),
    message: t('farmers.duplicate.message', { farmer: details.filter(Boolean).join(' · ') }),
  };
}
