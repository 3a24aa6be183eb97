export { awardCareEventPoints, awardChoreLogPoints } from './pointTriggers.js';
export { redeemReward } from './redeemReward.js';
