import { RecordNotFoundError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { findStoredRecord } from '@/db/records';
import { getProfile } from '@/db/repositories/profile';
import type { Contract, Farmer, Profile } from '@/domain/entities';

export interface Agreement {
  issuer: Profile;
  farmer: Farmer;
  contract: Contract;
}

export function loadAgreement(ledger: Ledger, contractId: string): Agreement {
  const contract = findStoredRecord(ledger, 'contract', contractId);
  if (!contract) throw new RecordNotFoundError('contract', contractId);
  const farmer = findStoredRecord(ledger, 'farmer', contract.farmerId);
  if (!farmer) throw new RecordNotFoundError('farmer', contract.farmerId);
  return { issuer: getProfile(ledger), farmer, contract };
}
