/** Mio and Ken are the parents of the seeded family. The others start without a family. */
export const TEST_ACCOUNTS = [
  { id: 'mio', label: 'Mio (seeded family)' },
  { id: 'ken', label: 'Ken (seeded family)' },
  { id: 'aoi', label: 'Aoi (new user)' },
  { id: 'ren', label: 'Ren (new user)' },
  { id: 'yui', label: 'Yui (new user)' },
];

/** The Auth emulator accepts this unsigned token in place of Google's. */
export function createTestCredential(accountId) {
  const idToken = JSON.stringify({ sub: accountId, email: `${accountId}@example.com` });
  return { providerId: 'google.com', idToken };
}
