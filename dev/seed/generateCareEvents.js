import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { createCareEventFields } from '../../src/utils/careEvents';
import { countDaysBetween, toInstant } from '../../src/utils/dates';

/** A day's routine as `[hour, type, sleep hours]`. */
const ROUTINES = {
  infant: [
    [2.6, 'breast'], [2.9, 'diaper'], [3.2, 'sleep', 3], [6.7, 'breast'], [7.1, 'diaper'],
    [8.4, 'sleep', 1.1], [9.9, 'bottle'], [10.3, 'diaper'], [10.7, 'play'], [11.5, 'sleep', 1.2],
    [13.1, 'breast'], [13.5, 'diaper'], [15.1, 'sleep', 1], [16.5, 'bottle'], [17.9, 'bath'],
    [18.3, 'diaper'], [19, 'breast'], [19.8, 'sleep', 6.4],
  ],
  toddler: [
    [7.2, 'food'], [7.8, 'diaper'], [10.2, 'play'], [12, 'food'], [13, 'sleep', 1.5],
    [15.3, 'potty'], [18, 'food'], [19, 'bath'], [19.5, 'diaper'], [20.6, 'sleep', 9.8],
  ],
}; // prettier-ignore

/** Events that a routine has only on the first `dayCount` days of each `periodDays`. */
const OCCASIONAL_EVENTS = {
  infant: [
    { periodDays: 4, dayCount: 1, entries: [[9.2, 'pumping']] },
    { periodDays: 9, dayCount: 1, entries: [[12.9, 'note']] },
  ],
  toddler: [{ periodDays: 30, dayCount: 4, entries: [[7.5, 'medicine'], [18.5, 'medicine']] }],
}; // prettier-ignore

const INITIAL_FOOD_COUNT = 4;
const DAYS_PER_NEW_FOOD = 3;

const TEXTS = {
  en: {
    foods: ['Rice', 'Carrot', 'Pumpkin', 'Broccoli', 'Banana', 'Tofu', 'Udon', 'Salmon', 'Yogurt',
      'Sweet potato', 'Spinach', 'Chicken', 'Apple', 'Tomato', 'Natto', 'Strawberry'],
    medicine: { medicineName: 'Cough syrup', medicineAmount: '1 spoonful' },
    plainNotes: ['Only three diapers left in the bag', 'Rolled halfway over', 'Nails trimmed'],
    notes: ['Big smile afterwards', 'A little fussy', 'Spat some up', 'Wanted to be held'],
  },
  ja: {
    foods: ['ごはん', 'にんじん', 'かぼちゃ', 'ブロッコリー', 'バナナ', '豆腐', 'うどん', '鮭', 'ヨーグルト',
      'さつまいも', 'ほうれん草', '鶏肉', 'りんご', 'トマト', '納豆', 'いちご'],
    medicine: { medicineName: '咳止めシロップ', medicineAmount: '1目盛り' },
    plainNotes: ['バッグのおむつ残り3枚', '寝返りまであと少し', '爪を切った'],
    notes: ['終わったらごきげん', '少しぐずった', '少し吐き戻し', '抱っこしてほしそう'],
  },
}; // prettier-ignore

function generateDetails({ type, date, startAt, sleepHours }, { random, language, dates, now }) {
  const { pickInteger, pickItem } = random;
  switch (type) {
    case 'breast':
      return random.hasChance(0.6)
        ? { side: pickItem(['l', 'r']), leftMin: pickInteger(5, 12), rightMin: pickInteger(5, 12) }
        : { side: pickItem(['l', 'r', 'both']) };
    case 'pumping':
      return { amountMl: pickInteger(6, 12) * 10 };
    case 'medicine':
      return TEXTS[language].medicine;
    case 'note':
      return { note: pickItem(TEXTS[language].plainNotes) };
    case 'bottle':
      return { amountMl: pickInteger(12, 18) * 10 };
    case 'diaper':
    case 'potty':
      return { diaper: pickItem(['wet', 'wet', 'wet', 'dirty', 'both']) };
    case 'food': {
      const newFoodCount = Math.floor(countDaysBetween(dates[0], date) / DAYS_PER_NEW_FOOD);
      const foods = TEXTS[language].foods.slice(0, INITIAL_FOOD_COUNT + newFoodCount);
      return { foods: [...new Set([0, 1, 2].map(() => pickItem(foods)))] };
    }
    case 'sleep': {
      const endAt = startAt + (Math.round(sleepHours * 60) + pickInteger(-15, 5)) * MINUTE_MS;
      const difficultyIndex = pickItem([0, 0, 1, 1, 2]);
      const settleMin = (difficultyIndex * 2 + pickInteger(1, 2)) * 5;
      const difficulty = ['easy', 'normal', 'hard'][difficultyIndex];
      return endAt <= now ? { endAt, settleMin, difficulty } : {};
    }
    default:
      return {};
  }
}

function listEntries(routine, date, today) {
  const daysAgo = countDaysBetween(date, today);
  const occasionalEntries = OCCASIONAL_EVENTS[routine]
    .filter(({ periodDays, dayCount }) => daysAgo % periodDays < dayCount)
    .flatMap(({ entries }) => entries);
  return [...ROUTINES[routine], ...occasionalEntries].sort(([a], [b]) => a - b);
}

function generateDay(childId, routine, date, context) {
  const { random, parentIds, language, today, now } = context;
  return listEntries(routine, date, today).flatMap(([hour, type, sleepHours]) => {
    const startAt =
      toInstant(date) + Math.round(hour * HOUR_MS) + random.pickInteger(-8, 8) * MINUTE_MS;
    const isByFirstParent = ['breast', 'pumping'].includes(type) || random.hasChance(0.45);
    const fields = createCareEventFields({
      childId,
      type,
      startAt,
      loggerId: parentIds[isByFirstParent ? 0 : 1],
      note: random.hasChance(0.05) ? random.pickItem(TEXTS[language].notes) : '',
      ...generateDetails({ type, date, startAt, sleepHours }, context),
    });
    return startAt <= now ? [{ id: random.createId(), ...fields }] : [];
  });
}

/** The first child has an infant's routine and the second a toddler's: about 28 events a day. */
export function generateCareEvents({ children }, context) {
  const careEvents = context.dates.flatMap((date) =>
    children.flatMap((child, index) =>
      generateDay(child.id, index === 0 ? 'infant' : 'toddler', date, context),
    ),
  );
  return { careEvents };
}
