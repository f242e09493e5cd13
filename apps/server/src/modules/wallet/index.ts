export { payFromWallet, refundToWallet, topUpWallet, walletBalance } from './ledger';
export { walletBalances, walletEntries } from './tables';
export { walletRoutes } from './routes';
