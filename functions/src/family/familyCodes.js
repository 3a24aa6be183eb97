import { randomInt } from 'node:crypto';
import { getFamilyCodeRef } from '../common/firestore.js';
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
