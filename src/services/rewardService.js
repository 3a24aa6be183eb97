import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../stores/sessionStore';
import { callFunction } from './callableService';
import { getSyncEngine } from './session/familySession';

/** `values` are `title` and `cost`. */
export function createReward(values) {
  getSyncEngine().createRecord('rewards', { ...values, createdBy: useSessionStore.getState().uid });
}

export function updateReward(reward, values) {
  getSyncEngine().updateRecord('rewards', reward, values);
}

export function deleteReward(reward) {
  getSyncEngine().deleteRecord('rewards', reward);
}

/** Returns a request for `sendRedemption`, which spends once however often it is sent. */
export function createRedemption(reward) {
  return { rewardId: reward.id, expectedCost: reward.cost, redemptionId: randomUUID() };
}

export function sendRedemption(redemption) {
  return callFunction('redeemReward', redemption);
}
