import { deriveId } from '@/domain/ids';

/** Returns the fixed id of the demo record called `name`, so that browser tests can open its screen. */
export function deriveDemoId(name: string): string {
  return deriveId('demo', name);
}

export const DEMO_TRACTOR_IDS = { swaraj: deriveDemoId('swaraj'), mahindra: deriveDemoId('mahindra') };

export const DEMO_DRIVER_IDS = { santosh: deriveDemoId('santosh'), balu: deriveDemoId('balu') };

export const DEMO_FARMER_IDS = {
  /** Owes ₹1,400 from today's job. */
  ramesh: deriveDemoId('ramesh'),
  /** Owes ₹18,600, the oldest part for 44 days. */
  sunil: deriveDemoId('sunil'),
  /** Owes ₹9,750, and has no phone number. */
  geeta: deriveDemoId('geeta'),
  /** Has paid an advance of ₹5,000. */
  gurpreet: deriveDemoId('gurpreet'),
  /** Settled an opening due with a discount. */
  anil: deriveDemoId('anil'),
  /** Has no entries. */
  murugan: deriveDemoId('murugan'),
};

/** Ramesh's partly paid rotavator job of today. */
export const DEMO_SESSION_ID = deriveDemoId('session');
