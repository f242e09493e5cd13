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
export { pointsBalances, pointsEntries } from './tables';
