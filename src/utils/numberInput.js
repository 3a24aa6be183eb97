const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;

/** Converts full-width characters, and the punctuation that a Japanese keyboard gives. */
function normalizeNumberText(text) {
  return text
    .replace(/[０-９．，]/g, (character) => character.normalize('NFKC'))
    .replace('。', '.')
    .replace('、', ',')
    .trim();
}

/** Parses a non-negative number with a decimal point or comma. Returns null for other text. */
export function parseDecimal(text) {
  const normalized = normalizeNumberText(text);
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized.replace(',', '.')) : null;
}

/** Parses a non-negative integer, in which a comma groups thousands. Returns null otherwise. */
export function parseInteger(text) {
  const normalized = normalizeNumberText(text);
  if (GROUPED_INTEGER_PATTERN.test(normalized)) {
    return Number(normalized.replaceAll(',', ''));
  }
  // "1.000" is a thousand in some locales and one in others.
  const value = /\.\d{3}$/.test(normalized) ? null : parseDecimal(normalized);
  return Number.isInteger(value) ? value : null;
}

/** Returns the text of a number field for a stored value that can be null. */
export function toNumberText(value) {
  return value?.toString() ?? '';
}
