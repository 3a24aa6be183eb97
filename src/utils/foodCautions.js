import allergenFamilies from '../data/allergenFamilies.json';
import cautionFoods from '../data/cautionFoods.json';
import { listFoodWords, splitAllergenNames } from './allergenText';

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
let families = null;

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

function getFamilies() {
  families ??= allergenFamilies.map(({ names, groups, otherFoods }) => ({
    groups,
    names: normalizeTerms(names),
    terms: [names, otherFoods].flatMap(normalizeTerms),
  }));
  return families;
}

function hasMatch(text, terms, exclusions) {
  const findAllSpans = (items) => items.flatMap((term) => findSpans(text, term));
  const isExcluded = (span) =>
    findAllSpans(exclusions).some(({ start, end }) => start <= span.start && span.end <= end);
  return findAllSpans(terms).some((span) => !isExcluded(span));
}

/** A term typed in the plural, such as "strawberries", also matches the singular. */
function listSingularForms(term) {
  return [term, term.replace(/ies$/, 'y'), term.replace(/es$/, ''), term.replace(/s$/, '')];
}

function findFamilies(name) {
  const forms = listSingularForms(name);
  return getFamilies().filter(({ names }) => forms.some((form) => names.includes(form)));
}

function findAllergenGroups(name) {
  return getMatchers()
    .filter(({ category }) => category !== 'choking')
    .filter(({ aliases, exclusions }) => hasMatch(name, aliases, exclusions))
    .map((matcher) => matcher.allergenGroup);
}

/** Returns a list of `{ groups, terms }`: the groups and other foods that a normalized name covers. */
function resolveAllergenName(name) {
  const namedFamilies = findFamilies(name);
  if (namedFamilies.length > 0) {
    return namedFamilies;
  }
  const groups = findAllergenGroups(name);
  return [{ groups, terms: groups.length > 0 ? [] : listSingularForms(name).filter(Boolean) }];
}

/** Returns `text` normalized, and those of its words that may name further foods. */
function listAllergenNames(text) {
  const name = normalizeFoodText(text);
  const isAlias = getMatchers().some(({ aliases }) => aliases.includes(name));
  if (isAlias || findFamilies(name).length > 0) {
    return [name];
  }
  // Only the whole name decides the groups, because "soy milk" is not milk.
  const words = listFoodWords(text).map(normalizeFoodText);
  return [name, ...words.filter((word) => findAllergenGroups(word).length === 0)];
}

/** Resolves a group id, or free text that names one or more foods. */
function resolveAllergen(allergen) {
  if (CAUTION_GROUPS.has(allergen)) {
    return { allergen, groups: [allergen], terms: [] };
  }
  const resolved = splitAllergenNames(allergen)
    .flatMap(listAllergenNames)
    .flatMap(resolveAllergenName);
  return {
    allergen,
    groups: resolved.flatMap(({ groups }) => groups),
    terms: resolved.flatMap(({ terms }) => terms),
  };
}

function findCautionsOfFood(food, { childGroups, childAllergens, ageMonths }) {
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
  const freeTextCautions = childAllergens
    .filter(({ terms }) => hasMatch(text, terms, []))
    .map(({ allergen }) => ({ food, allergenGroup: allergen, isChildAllergen: true }));
  return [...groupCautions, ...freeTextCautions];
}

/**
 * Returns `[{ food, allergenGroup, isChildAllergen }]`, with the child's own allergens first.
 * `allergenGroup` is a group id, or the text of the child's allergen for a food outside every group.
 */
export function findFoodCautions({ foods, allergens, ageMonths }) {
  const childAllergens = allergens.map(resolveAllergen);
  const childGroups = new Set(childAllergens.flatMap(({ groups }) => groups));
  const child = { ageMonths, childAllergens, childGroups };
  return foods
    .flatMap((food) => findCautionsOfFood(food, child))
    .sort((a, b) => Number(b.isChildAllergen) - Number(a.isChildAllergen));
}
