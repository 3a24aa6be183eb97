import { writeFamily } from '../../dev/seed/writeFamily';
import { buildTestFamily } from './factories';

/** Writes `buildTestFamily(options)` to the emulators, and returns it. */
export async function seedTestFamily(options) {
  const family = buildTestFamily(options);
  await writeFamily(family);
  return family;
}
