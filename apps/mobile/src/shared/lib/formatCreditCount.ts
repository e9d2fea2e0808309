export function formatCreditCount(creditCount: number): string {
  return `${creditCount} ${creditCount === 1 ? 'credit' : 'credits'}`;
}
