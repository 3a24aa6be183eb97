export { continueDeletion } from './continueDeletion.js';
export { deleteAccount } from './deleteAccount.js';
export { finishAbandonedDeletions } from './finishAbandonedDeletions.js';
