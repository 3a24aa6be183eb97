import cautionFoods from '../data/cautionFoods.json';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** The caution groups by id. A group has `name: { en, ja }` and a `category`. */
export const CAUTION_GROUPS = new Map(
  cautionFoods.groups.map((group) => [group.allergenGroup, group]),
);

export function listAllergenGroups(category) {
  return cautionFoods.groups
    .filter((group) => group.category === category)
    .map((group) => group.allergenGroup);
}

/** Returns the form in which two spellings of one food compare equal. */
export function normalizeFoodText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/’/g, "'")
    .replace(/[\s‐-―-]+/g, ' ')
    .trim();
}

function listTermForms(term, isEnglish) {
  return isEnglish ? [term, `${term}s`, `${term}es`, term.replace(/y$/, 'ies')] : [term];
}

/** Returns the spans of `term` in `text`: whole words and plurals in English, else substrings. */
function findSpans(text, term) {
  const isEnglish = /^[ -~]+$/.test(term);
  const isLetterAt = (index) => /[a-z]/.test(text.charAt(index));
  const spans = [];
  for (const form of listTermForms(term, isEnglish)) {
    for (let start = text.indexOf(form); start >= 0; start = text.indexOf(form, start + 1)) {
      const end = start + form.length;
      if (!isEnglish || (!isLetterAt(start - 1) && !isLetterAt(end))) {
        spans.push({ start, end });
      }
    }
  }
  return spans;
}

const normalizeTerms = ({ en, ja }) => [...en, ...ja].map(normalizeFoodText);

let matchers = null;

/** Builds the normalized terms on first use, which keeps the work out of start-up. */
function getMatchers() {
  matchers ??= cautionFoods.groups.map((group) => ({
    ...group,
    aliases: [normalizeFoodText(group.name.en), ...normalizeTerms(group.aliases)],
    dishes: normalizeTerms(group.dishes),
    exclusions: normalizeTerms(group.exclusions),
  }));
  return matchers;
}

function hasMatch(text, terms, exclusions) {
  const findAllSpans = (items) => items.flatMap((term) => findSpans(text, term));
  const isExcluded = (span) =>
    findAllSpans(exclusions).some(({ start, end }) => start <= span.start && span.end <= end);
  return findAllSpans(terms).some((span) => !isExcluded(span));
}

const isAllergenCategory = (category) => category.startsWith('allergen');

/** Returns the groups that an allergen names: a group id, or free text with one of its aliases. */
function resolveAllergenGroups(allergen) {
  if (CAUTION_GROUPS.has(allergen)) {
    return [allergen];
  }
  const text = normalizeFoodText(allergen);
  return getMatchers()
    .filter(({ category }) => isAllergenCategory(category))
    .filter(({ aliases, exclusions }) => hasMatch(text, aliases, exclusions))
    .map((matcher) => matcher.allergenGroup);
}

/** An allergen typed in the plural, such as "strawberries", also matches the singular. */
function listFreeTextTerms(allergen) {
  const term = normalizeFoodText(allergen);
  const singulars = [term.replace(/ies$/, 'y'), term.replace(/es$/, ''), term.replace(/s$/, '')];
  return [term, ...singulars].filter(Boolean);
}

function findCautionsOfFood(food, { childGroups, freeTextAllergens, ageMonths }) {
  const text = normalizeFoodText(food);
  const groupCautions = getMatchers()
    .filter(({ aliases, dishes, exclusions }) =>
      hasMatch(text, [...aliases, ...dishes], exclusions),
    )
    .filter(
      ({ allergenGroup, appliesBelowAgeMonths }) =>
        childGroups.has(allergenGroup) || !(ageMonths >= appliesBelowAgeMonths),
    )
    .map(({ allergenGroup }) => ({
      food,
      allergenGroup,
      isChildAllergen: childGroups.has(allergenGroup),
    }));
  const freeTextCautions = freeTextAllergens
    .filter((allergen) => hasMatch(text, listFreeTextTerms(allergen), []))
    .map((allergen) => ({ food, allergenGroup: allergen, isChildAllergen: true }));
  return [...groupCautions, ...freeTextCautions];
}

/**
 * Returns `[{ food, allergenGroup, isChildAllergen }]`, with the child's own allergens first.
 * `allergenGroup` is a group id, or the text of an allergen that belongs to no group.
 */
export function findFoodCautions({ foods, allergens, ageMonths }) {
  const child = {
    ageMonths,
    childGroups: new Set(allergens.flatMap(resolveAllergenGroups)),
    freeTextAllergens: allergens.filter((allergen) => resolveAllergenGroups(allergen).length === 0),
  };
  return foods
    .flatMap((food) => findCautionsOfFood(food, child))
    .sort((a, b) => Number(b.isChildAllergen) - Number(a.isChildAllergen));
}
