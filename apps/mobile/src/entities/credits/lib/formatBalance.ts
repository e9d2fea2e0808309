/** An unknown balance is a dash, never 0. */
export function formatBalance(balance: number | null): string {
  return balance === null ? '–' : String(balance);
}

/** Returns the accessible name of `balance`. */
export function describeBalance(balance: number | null): string {
  return `Credits: ${balance ?? 'unknown'}`;
}
