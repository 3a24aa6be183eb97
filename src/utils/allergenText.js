const ALLERGY_WORDS = /\b(allergy|allergic to)\b|アレルギー|あれるぎー/g;
const NAME_SEPARATOR = /\b(?:and|or)\b|[,、・/&+().。;:]/;

/** と or や as "and". Beside a single hiragana they are part of a word: さといも. */
const JAPANESE_CONJUNCTION = /(?<=[^ぁ-ん]|..)[とや](?=[^ぁ-ん]|..|$)/;

/** These describe a food and name none, so "egg white" must not match "white rice". */
const QUALIFIERS = new Set(
  [
    'raw cooked uncooked baked boiled fried dried fresh whole sweet',
    'white brown black red green yellow mixed other',
    "cow cows cow's goat's fruit meat juice oil powder sauce seed seeds protein product products",
    'mild severe maybe possible all any only no not a the of to in with',
  ].flatMap((line) => line.split(' ')),
);

/** "Raw" before a Japanese word, and "kinds of", "in general" or "and so on" after it. */
const JAPANESE_AFFIXES = /^生の?|[類系]?(全般|など|等)?$/g;

/** Beside another food these say only what kind it is: "pine nuts" are not all nuts. */
const CATEGORY_WORD = /^(nut|bean)s?$/;

/** Splits an allergen that a parent typed at its punctuation: "Egg and kiwi" has two names. */
export function splitAllergenNames(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(ALLERGY_WORDS, '')
    .split(NAME_SEPARATOR);
}

/** Returns the words of a name that can each be a food, because a name may be a list: "kiwi mango". */
export function listFoodWords(name) {
  const words = name
    .split(/\s/)
    .flatMap((word) => [word, ...word.split(JAPANESE_CONJUNCTION)])
    .map((word) => word.replace(JAPANESE_AFFIXES, ''))
    .filter((word) => !/^[ぁ-んa-z]?$/.test(word) && !QUALIFIERS.has(word));
  const specificWords = words.filter((word) => !CATEGORY_WORD.test(word));
  return specificWords.length > 0 ? specificWords : words;
}
