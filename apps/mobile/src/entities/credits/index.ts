export { refreshCredits } from './api/refreshCredits';
export { useCredits } from './api/useCredits';
export { useInstallId } from './api/useInstallId';
export { useLiveBalance } from './api/useLiveBalance';
export { describeBalance, formatBalance } from './lib/formatBalance';
export { createInstallIdLoader } from './lib/installId';
export { setBalance, setBalanceUpdating, useBalance, useModelProviderName } from './model/creditStore';
export { BalanceChip } from './ui/BalanceChip';
