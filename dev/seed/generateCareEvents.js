import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { createCareEventFields } from '../../src/utils/careEvents';
import { toInstant } from '../../src/utils/dates';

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
    [15.3, 'diaper'], [18, 'food'], [19, 'bath'], [19.5, 'diaper'], [20.6, 'sleep', 9.8],
  ],
}; // prettier-ignore

const TEXTS = {
  en: {
    foods: ['Rice', 'Carrot', 'Pumpkin', 'Broccoli', 'Banana', 'Tofu', 'Udon', 'Salmon', 'Yogurt'],
    notes: ['Big smile afterwards', 'A little fussy', 'Spat some up', 'Wanted to be held'],
  },
  ja: {
    foods: ['ごはん', 'にんじん', 'かぼちゃ', 'ブロッコリー', 'バナナ', '豆腐', 'うどん', '鮭', 'ヨーグルト'],
    notes: ['終わったらごきげん', '少しぐずった', '少し吐き戻し', '抱っこしてほしそう'],
  },
}; // prettier-ignore

function generateDetails({ type, startAt, sleepHours }, { random, language, now }) {
  const { pickInteger, pickItem } = random;
  switch (type) {
    case 'breast':
      return { side: pickItem(['l', 'r', 'both']) };
    case 'bottle':
      return { amountMl: pickInteger(12, 18) * 10 };
    case 'diaper':
      return { diaper: pickItem(['wet', 'wet', 'wet', 'dirty', 'both']) };
    case 'food':
      return { foods: [...new Set([0, 1, 2].map(() => pickItem(TEXTS[language].foods)))] };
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

function generateDay(childId, routine, date, context) {
  const { random, parentIds, language, now } = context;
  return ROUTINES[routine].flatMap(([hour, type, sleepHours]) => {
    const startAt =
      toInstant(date) + Math.round(hour * HOUR_MS) + random.pickInteger(-8, 8) * MINUTE_MS;
    const isByFirstParent = type === 'breast' || random.hasChance(0.45);
    const fields = createCareEventFields({
      childId,
      type,
      startAt,
      loggerId: parentIds[isByFirstParent ? 0 : 1],
      note: random.hasChance(0.05) ? random.pickItem(TEXTS[language].notes) : '',
      ...generateDetails({ type, startAt, sleepHours }, context),
    });
    return startAt <= now ? [{ id: random.createId(), ...fields }] : [];
  });
}

/** The first child follows an infant's routine and the second a toddler's: 28 events a day. */
export function generateCareEvents({ children }, context) {
  const careEvents = context.dates.flatMap((date) =>
    children.flatMap((child, index) =>
      generateDay(child.id, index === 0 ? 'infant' : 'toddler', date, context),
    ),
  );
  return { careEvents };
}
