import type { LedgerEntry } from '@scribloop/api';

import { HttpError } from './httpError';

const FREE_CREDIT_COUNT = 2;
const LATE_REFUND_LIMIT = 3;

type Install = { entries: LedgerEntry[]; lateRefundCount: number };
type Reservation = { cost: number; status: 'reserved' | 'committed' | 'refunded' };

function sumDeltas(entries: LedgerEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.delta, 0);
}

export class FakeLedger {
  private readonly installs = new Map<string, Install>();
  private readonly reservations = new Map<string, Reservation>();
  private readonly redeemedOrderIds = new Set<string>();
  private readonly onChange: (installId: string) => void;

  constructor(onChange: (installId: string) => void) {
    this.onChange = onChange;
  }

  getBalance(installId: string): number {
    return sumDeltas(this.getHistory(installId));
  }

  getHistory(installId: string): LedgerEntry[] {
    return this.getInstall(installId).entries;
  }

  addEntry(installId: string, entry: Pick<LedgerEntry, 'delta' | 'reason' | 'ref'>): void {
    const install = this.getInstall(installId);
    install.entries = [{ ...entry, id: crypto.randomUUID(), at: new Date().toISOString() }, ...install.entries];
    this.onChange(installId);
  }

  redeemOrder(installId: string, orderId: string, creditCount: number): void {
    if (!this.redeemedOrderIds.has(orderId)) {
      this.redeemedOrderIds.add(orderId);
      this.addEntry(installId, { delta: creditCount, reason: 'purchase', ref: orderId });
    }
  }

  transferCredits(installId: string, sourceInstallId: string): void {
    if (sourceInstallId === installId || !this.installs.has(sourceInstallId)) {
      throw new HttpError('invalid_request');
    }
    const purchasedCount = sumDeltas(
      this.getHistory(sourceInstallId).filter(({ reason }) => reason === 'purchase' || reason === 'transfer'),
    );
    const delta = Math.min(purchasedCount, this.getBalance(sourceInstallId));
    if (delta > 0) {
      this.addEntry(sourceInstallId, { delta: -delta, reason: 'transfer', ref: '' });
      this.addEntry(installId, { delta, reason: 'transfer', ref: '' });
    }
  }

  reserveCredits(installId: string, requestId: string, cost: number): void {
    if (this.reservations.has(requestId)) {
      throw new HttpError('duplicate_request');
    }
    if (this.getBalance(installId) < cost) {
      throw new HttpError('insufficient_credits');
    }
    this.reservations.set(requestId, { cost, status: 'reserved' });
    this.addEntry(installId, { delta: -cost, reason: 'charge', ref: requestId });
  }

  commitReservation(requestId: string): void {
    const reservation = this.reservations.get(requestId);
    if (reservation?.status !== 'reserved') {
      throw new HttpError('duplicate_request');
    }
    reservation.status = 'committed';
  }

  /** Refunds the request, or blocks it when it has not arrived yet. Returns whether it stays charged. */
  cancelRequest(installId: string, requestId: string): boolean {
    const reservation = this.reservations.get(requestId) ?? { cost: 0, status: 'refunded' };
    if (reservation.status === 'committed') {
      const install = this.getInstall(installId);
      if (install.lateRefundCount === LATE_REFUND_LIMIT) {
        return true;
      }
      install.lateRefundCount += 1;
    }
    if (reservation.status !== 'refunded') {
      this.addEntry(installId, { delta: reservation.cost, reason: 'refund', ref: requestId });
    }
    this.reservations.set(requestId, { ...reservation, status: 'refunded' });
    return false;
  }

  exhaustLateRefunds(installId: string): void {
    this.getInstall(installId).lateRefundCount = LATE_REFUND_LIMIT;
  }

  private getInstall(installId: string): Install {
    let install = this.installs.get(installId);
    if (install === undefined) {
      install = { entries: [], lateRefundCount: 0 };
      this.installs.set(installId, install);
      this.addEntry(installId, { delta: FREE_CREDIT_COUNT, reason: 'grant', ref: '' });
    }
    return install;
  }
}
