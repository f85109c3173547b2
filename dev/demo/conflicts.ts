/** Versions of one session at ₹1,200 an acre. They stay out of the demo ledger, which has no account. */
export const DEMO_SESSION_VERSIONS = {
  local: { quantity: '2.5', amountPaise: 300_000 },
  server: { quantity: '3', amountPaise: 360_000 },
  unsent: { quantity: '2', amountPaise: 240_000, note: 'Near the canal' },
} as const;
