import type { Issuer } from '@/documents/layout';
import type { Contract, Farmer } from '@/domain/entities';

export interface AgreementData {
  issuer: Issuer;
  farmer: Pick<Farmer, 'name' | 'fatherName' | 'village' | 'phone'>;
  contract: Contract;
}
