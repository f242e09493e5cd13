export { payFromWallet, refundToWallet, topUpWallet, walletBalance } from './ledger';
export { walletBalances } from './tables';
export { walletRoutes } from './routes';
