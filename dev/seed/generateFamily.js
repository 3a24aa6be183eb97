import { addDaysToDate, addMonthsToDate, toDateString, toInstant } from '../../src/utils/dates';
import { buildChild, buildFamily } from './buildFamily';
import { generateBalanceRecords } from './generateBalanceRecords';
import { generateCareEvents } from './generateCareEvents';
import { generateHealthRecords } from './generateHealthRecords';
import { generateMemoryRecords } from './generateMemoryRecords';
import { generateSleepRecords } from './generateSleepRecords';
import { createRandom } from './random';

const NAMES = {
  en: { parents: ['Mio', 'Ken'], children: ['Hana', 'Sora'] },
  ja: { parents: ['みお', 'けん'], children: ['はな', 'そら'] },
};

/** Each gets the records so far and the context, and returns the collections to add or replace. */
const GENERATORS = [
  generateCareEvents,
  generateSleepRecords,
  generateHealthRecords,
  generateMemoryRecords,
  generateBalanceRecords,
];

/**
 * Generates a family with two children and `dayCount` days of records that end at `now`. The dev
 * seed, screenshots and benchmarks all use it. `ageMonths` holds the children's ages.
 */
export function generateFamily({
  familyId,
  code,
  parentIds,
  dayCount = 42,
  ageMonths = [4, 38],
  language = 'en',
  now = Date.now(),
  seed = 1,
}) {
  const today = toDateString(now);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(today, index + 1 - dayCount),
  );
  const getBirthDate = (index) => addDaysToDate(addMonthsToDate(today, -ageMonths[index]), -12);
  const names = NAMES[language];
  const children = [
    buildChild({ id: 'hana', name: names.children[0], birthDate: getBirthDate(0) }),
    buildChild({
      id: 'sora',
      name: names.children[1],
      birthDate: getBirthDate(1),
      sex: 'm',
      solidsStarted: true,
      allergens: ['egg'],
    }),
  ];

  const context = { random: createRandom(seed), parentIds, language, dates, today, now };
  const records = GENERATORS.reduce(
    (current, generate) => ({ ...current, ...generate(current, context) }),
    { children },
  );
  const createdAt = toInstant(dates[0]);
  return buildFamily({ familyId, code, parentIds, parentNames: names.parents, createdAt, records });
}
