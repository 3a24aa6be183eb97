import { HttpsError } from 'firebase-functions/v2/https';

export function assertArgument(isValid, message) {
  if (!isValid) {
    throw new HttpsError('invalid-argument', message);
  }
}

export function assertDocumentId(name, value) {
  assertArgument(
    typeof value === 'string' && /^[a-z0-9][\w-]{0,127}$/i.test(value),
    `${name} must be a document id of 1 to 128 letters, digits, hyphens or underscores.`,
  );
}

export function assertInteger(name, value, { min, max }) {
  assertArgument(
    Number.isInteger(value) && value >= min && value <= max,
    `${name} must be an integer from ${min} to ${max}.`,
  );
}

/** Returns `value` trimmed. */
export function parseText(name, value, maxLength) {
  const text = typeof value === 'string' ? value.trim() : '';
  assertArgument(
    text.length >= 1 && text.length <= maxLength,
    `${name} must be a string of 1 to ${maxLength} characters.`,
  );
  return text;
}
