import { randomInt, randomUUID } from 'node:crypto';
import { buildChild, buildFamily } from '../../dev/seed/buildFamily';
import { FAMILY_CODE_ALPHABET, FAMILY_CODE_LENGTH } from '../../functions/src/domain/familyCode';
import { DAY_MS } from '../../src/constants/time';
import { createCareEventFields } from '../../src/utils/careEvents';
import { addMonthsToDate, toDateString } from '../../src/utils/dates';

export function createAccountId() {
  return `parent-${randomUUID()}`;
}

/** Returns ids that no other test uses, so tests can share the emulators. */
export function createFamilyIdentity() {
  const pickCharacter = () => FAMILY_CODE_ALPHABET[randomInt(FAMILY_CODE_ALPHABET.length)];
  return {
    familyId: `family-${randomUUID()}`,
    code: Array.from({ length: FAMILY_CODE_LENGTH }, pickCharacter).join(''),
    parentIds: [createAccountId(), createAccountId()],
  };
}

/** Hana, who is two months old at `now` unless `values` say otherwise. */
export function buildTestChild(values, now = Date.now()) {
  const birthDate = addMonthsToDate(toDateString(now), -2);
  return buildChild({ id: 'hana', name: 'Hana', birthDate, ...values });
}

/** A care event of Hana. `values` needs `loggerId`, `type` and `startAt`. */
export function buildCareEvent(values) {
  return createCareEventFields({ childId: 'hana', ...values });
}

/**
 * Builds the family of Mio and Ken with Hana, created 60 days before `now`. `records` maps
 * collections to records, or is a function from `{ mioId, kenId }` to that map.
 */
export function buildTestFamily({
  now = Date.now(),
  createdAt = now - 60 * DAY_MS,
  hasPartner = true,
  child,
  records = {},
} = {}) {
  const identity = createFamilyIdentity();
  const [mioId, kenId] = identity.parentIds;
  const family = buildFamily({
    ...identity,
    parentIds: hasPartner ? [mioId, kenId] : [mioId],
    createdAt,
    records: {
      children: [buildTestChild(child, now)],
      ...(typeof records === 'function' ? records({ mioId, kenId }) : records),
    },
  });
  return { ...family, mioId, kenId };
}
