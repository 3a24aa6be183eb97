import { randomInt } from 'node:crypto';
import { getFamilyCodeRef, getFamilyRef, getSyncFields } from '../common/firestore.js';
import { FAMILY_CODE_ALPHABET, FAMILY_CODE_LENGTH } from '../domain/familyCode.js';

function generateCode() {
  const pickCharacter = () => FAMILY_CODE_ALPHABET[randomInt(FAMILY_CODE_ALPHABET.length)];
  return Array.from({ length: FAMILY_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns a code that no family has. It reads in `transaction`, so call it before any write. */
export async function findUnusedCode(transaction) {
  const code = generateCode();
  const { exists } = await transaction.get(getFamilyCodeRef(code));
  return exists ? findUnusedCode(transaction) : code;
}

/**
 * Gives `family` a new code together with `changes`, and returns the code. It reads and then
 * writes, so call it after the other reads of `transaction` and before its other writes.
 */
export async function replaceFamilyCode(transaction, { familyId, family, changes }) {
  const code = await findUnusedCode(transaction);
  transaction.delete(getFamilyCodeRef(family.code));
  transaction.create(getFamilyCodeRef(code), { familyId });
  transaction.update(getFamilyRef(familyId), { ...changes, code, ...getSyncFields(family) });
  return code;
}
