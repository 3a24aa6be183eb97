import { normalizeFoodText } from './foodCautions';

/** Compares two typed names regardless of case, character width and kana script. */
export function isSameName(first, second) {
  return normalizeFoodText(first) === normalizeFoodText(second);
}

/** Returns the first `maxCount` distinct, non-empty `texts` that are not in `excludedTexts`. */
export function listDistinctTexts(texts, { maxCount, excludedTexts = [] }) {
  const seenKeys = new Set(['', ...excludedTexts.map(normalizeFoodText)]);
  const distinctTexts = [];
  for (const text of new Set(texts)) {
    const key = normalizeFoodText(text);
    if (distinctTexts.length < maxCount && !seenKeys.has(key)) {
      seenKeys.add(key);
      distinctTexts.push(text);
    }
  }
  return distinctTexts;
}

/**
 * Returns one `{ id, name, firstAt, mealCount }` for each food of `meals`, the newest food first.
 * `id` is the normalized name, and `name` the spelling of the first meal.
 */
export function listTriedFoods(meals) {
  const foods = new Map();
  for (const meal of [...meals].sort((a, b) => a.startAt - b.startAt)) {
    for (const name of meal.foods) {
      const id = normalizeFoodText(name);
      const food = foods.get(id) ?? { id, name, firstAt: meal.startAt, mealCount: 0 };
      foods.set(id, { ...food, mealCount: food.mealCount + 1 });
    }
  }
  return [...foods.values()].reverse();
}
