/** Uppercase letters and digits without the look-alikes 0, O, 1 and I. */
export const FAMILY_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const FAMILY_CODE_LENGTH = 6;

/** Converts full-width and lowercase characters, and removes spaces and dashes. */
export function normalizeFamilyCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s‐-―−ー-]/g, '');
}

export function isFamilyCodeFormat(code) {
  return code.length === FAMILY_CODE_LENGTH && /^[A-Z0-9]+$/.test(code);
}
