export { continueDeletion } from './continueDeletion.js';
export { deleteAccount } from './deleteAccount.js';
export { finishAbandonedDeletion } from './finishAbandonedDeletion.js';
