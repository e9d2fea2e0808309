export { usePurchaseRecovery } from './api/usePurchaseRecovery';
export { BalanceHero } from './ui/BalanceHero';
export { PackList } from './ui/PackList';
export { PurchaseHistory } from './ui/PurchaseHistory';
export { UnredeemedNotice } from './ui/UnredeemedNotice';
