export {
  earnPoints,
  movePointsForRefund,
  pointsBalance,
  returnPoints,
  reverseReviewReward,
  rewardReview,
  spendPoints,
  type Holder,
} from './ledger';
export { pointsEntries } from './tables';
export { pointsRoutes } from './routes';
export {
  ledgerPage,
  listPointsEntries,
  pointsByCountry,
  pointsByMonth,
  positionIn,
} from './statement';
