export interface RunningBalance {
  /** The balance after this entry. */
  runningBalancePaise: number;
}

export interface LedgerPeriod<Entry> {
  broughtForwardPaise: number;
  /** Oldest first. */
  entries: Entry[];
  closingBalancePaise: number;
}

/** `entries` are newest first, and `closingBalancePaise` is the balance after the first of them. */
export function addRunningBalances<Entry>(
  entries: readonly Entry[],
  closingBalancePaise: number,
  getChangePaise: (entry: Entry) => number,
): (Entry & RunningBalance)[] {
  let balancePaise = closingBalancePaise;
  return entries.map((entry) => {
    const runningBalancePaise = balancePaise;
    balancePaise -= getChangePaise(entry);
    return { ...entry, runningBalancePaise };
  });
}

/** `entries` are newest first. */
export function buildLedgerPeriod<Entry extends RunningBalance>(
  broughtForwardPaise: number,
  entries: readonly Entry[],
): LedgerPeriod<Entry> {
  return {
    broughtForwardPaise,
    entries: [...entries].reverse(),
    closingBalancePaise: entries[0]?.runningBalancePaise ?? broughtForwardPaise,
  };
}
