import { MAX_LENGTHS, RANGES } from '../../functions/src/domain/limits';
import { formatNumber } from './formatters';
import i18next from '.';

/** The range and unit of each number field that a row can exceed. */
const FIELD_LIMITS = {
  amountMl: { ...RANGES.amountMl, unit: 'ml' },
  leftMin: RANGES.nursingMin,
  rightMin: RANGES.nursingMin,
  heightCm: { ...RANGES.heightCm, unit: 'cm' },
  weightKg: { ...RANGES.weightKg, unit: 'kg' },
  headCm: { ...RANGES.headCm, unit: 'cm' },
  tempC: { ...RANGES.tempC, unit: '°C' },
};

const getMaxLength = (field) =>
  ({ note: MAX_LENGTHS.note, text: MAX_LENGTHS.memoryText })[field] ?? MAX_LENGTHS.title;

export function describeSkipReason({ reason, field }) {
  return i18next.t(`import.skipReasons.${reason}`, {
    unit: i18next.t('format.minuteUnit'),
    ...FIELD_LIMITS[field],
    maxLength: formatNumber(getMaxLength(field)),
  });
}
