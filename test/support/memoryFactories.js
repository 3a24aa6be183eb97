import { createFakeJpeg } from './fakeImageManipulator';

/** A memory of Hana. `values` needs `createdBy`. */
export function buildMemory(values) {
  return {
    childId: 'hana',
    kind: 'first',
    date: '2025-06-01',
    text: 'First giggle',
    photoUri: null,
    importId: null,
    ...values,
  };
}

/** `values` needs `id` and `createdBy`. */
export function buildPhoto(values) {
  return { jpegBase64: createFakeJpeg({ width: 1600, height: 1200 }), ...values };
}

/** `values` needs `fromId`, `toId` and `at`. */
export function buildBookThankYou(values) {
  return { note: '', refId: null, subject: null, ...values };
}

/** A measurement of Hana. `values` needs `date`. */
export function buildBookGrowthEntry(values) {
  return {
    childId: 'hana',
    heightCm: null,
    weightKg: null,
    headCm: null,
    importId: null,
    ...values,
  };
}
