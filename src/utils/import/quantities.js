import { parseDecimal, parseInteger } from '../numberInput';

const KG_PER_LB = 0.45359237;
const OZ_PER_LB = 16;
const ML_PER_FL_OZ = 29.5735;
const CM_PER_IN = 2.54;
const CM_PER_FT = 30.48;

const scaleBy = (factor) => (value) => value * factor;

/** Each dimension's units as `[pattern, convert]`, and the decimal digits that the app stores. */
const DIMENSIONS = {
  volume: {
    digitCount: 0,
    units: [
      ['ml|cc', scaleBy(1)],
      ['(?:fl\\.? ?)?oz', scaleBy(ML_PER_FL_OZ)],
    ],
  },
  weight: {
    digitCount: 3,
    units: [
      ['kg', scaleBy(1)],
      ['g', scaleBy(0.001)],
      ['lbs?', scaleBy(KG_PER_LB)],
    ],
  },
  length: {
    digitCount: 1,
    units: [
      ['cm', scaleBy(1)],
      // Huckleberry's "1.75ft.in" is 1.75 feet.
      ['ft\\.in', scaleBy(CM_PER_FT)],
      ['in', scaleBy(CM_PER_IN)],
    ],
  },
  temperature: {
    digitCount: 1,
    units: [
      ['°?C|℃|度', scaleBy(1)],
      ['°?F|℉', (value) => (value - 32) / 1.8],
    ],
  },
};

const NUMBER = '(\\d{1,6}(?:[.,]\\d{1,20})?)';
const EXTRA_OUNCES_PATTERN = new RegExp(`^ ?${NUMBER} ?oz`, 'i');
const UNIT_MATCHERS = Object.fromEntries(
  Object.entries(DIMENSIONS).map(([dimension, { units }]) => [
    dimension,
    units.map(([unit, convert]) => ({
      pattern: new RegExp(`^${NUMBER} ?(${unit})(?![a-z])`, 'i'),
      convert,
    })),
  ]),
);

/** Converts full-width ASCII and special spaces. The result has the same length as `text`. */
export function foldWidth(text) {
  return text.replace(/[！-～]/g, (char) => char.normalize('NFKC')).replace(/[^\S\n]/g, ' ');
}

/** Grams and millilitres are whole, so a comma before three digits groups thousands. */
function parseNumber(text, unit) {
  return (/^(g|ml)$/i.test(unit) ? parseInteger(text) : null) ?? parseDecimal(text);
}

/** Reads the quantity that `text` starts with, in ml, kg, cm or °C: `{ value, length }` or null. */
export function readQuantity(text, dimension) {
  for (const { pattern, convert } of UNIT_MATCHERS[dimension]) {
    const [matchedText, number, unit] = pattern.exec(text) ?? [];
    if (matchedText) {
      const ounces = /^lb/i.test(unit) && EXTRA_OUNCES_PATTERN.exec(text.slice(matchedText.length));
      const amount = parseNumber(number, unit) + (ounces ? parseDecimal(ounces[1]) / OZ_PER_LB : 0);
      return {
        value: Number(convert(amount).toFixed(DIMENSIONS[dimension].digitCount)),
        length: matchedText.length + (ounces ? ounces[0].length : 0),
      };
    }
  }
  return null;
}

/** Parses a text that is one quantity. Returns null when it is empty, and NaN when it is invalid. */
export function parseQuantity(text, dimension) {
  if (text === '') {
    return null;
  }
  const quantity = readQuantity(foldWidth(text), dimension);
  return quantity?.length === text.length ? quantity.value : NaN;
}
