/** About 4 s of work at BulkWriter's 500 writes a second, so no request nears a timeout. */
export const DELETION_BATCH_SIZE = 2000;

/** Returns 'account' or 'family' for a `users` document with an unfinished deletion, else null. */
export function getDeletionScope(user) {
  if (user?.isDeleting) {
    return 'account';
  }
  return user?.deletingFamilyId ? 'family' : null;
}
