/** An unknown balance is a dash, never 0. */
export function formatBalance(balance: number | null): string {
  return balance === null ? '–' : String(balance);
}

/** Returns the balance as a screen reader says it. */
export function describeBalance(balance: number | null): string {
  return `Credits: ${balance ?? 'unknown'}`;
}
