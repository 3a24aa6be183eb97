import allergenFamilies from '../../data/allergenFamilies.json';
import { CAUTION_GROUPS, findFoodCautions } from '../foodCautions';
import cases from './fixtures/cautionFoodCases.json';

function findGroups(food, { allergens = [], ageMonths = 0 } = {}) {
  return findFoodCautions({ foods: [food], allergens, ageMonths }).map(
    (item) => item.allergenGroup,
  );
}

function findChildGroups(food, allergens) {
  return findFoodCautions({ foods: [food], allergens, ageMonths: 24 })
    .filter((caution) => caution.isChildAllergen)
    .map((caution) => caution.allergenGroup);
}

test.each(cases)('$text matches $expectedGroups', ({ text, expectedGroups, unexpectedGroups }) => {
  const groups = findGroups(text);
  const isUnexpected = (group) =>
    unexpectedGroups.includes(group) || unexpectedGroups.includes('*');
  expect(groups).toEqual(expect.arrayContaining(expectedGroups));
  expect(groups.filter(isUnexpected)).toEqual([]);
});

test.each([...CAUTION_GROUPS.values()])(
  '$allergenGroup matches its own names',
  ({ allergenGroup, name }) => {
    expect(findGroups(name.en)).toContain(allergenGroup);
    expect(findGroups(name.ja)).toContain(allergenGroup);
  },
);

test("the child's own allergens come first", () => {
  const cautions = findFoodCautions({
    foods: ['Udon', 'Egg porridge'],
    allergens: ['egg'],
    ageMonths: 8,
  });
  expect(cautions).toEqual([
    { food: 'Egg porridge', allergenGroup: 'egg', isChildAllergen: true },
    { food: 'Udon', allergenGroup: 'wheat', isChildAllergen: false },
  ]);
});

test.each([
  ['たまご', 'Omelette', 'egg'],
  ['Eggs', 'マヨネーズ', 'egg'],
  ['乳製品', 'Cheese', 'milk'],
  ["Cow's milk", 'ヨーグルト', 'milk'],
  ['Strawberries', 'strawberry jam', 'Strawberries'],
  ['いちご', 'イチゴジャム', 'いちご'],
  ['Honey', 'はちみつトースト', 'honey'],
  ['Nuts', 'Almond milk', 'almond'],
  ['ナッツ類', 'くるみパン', 'walnut'],
  ['tree nuts', 'Hazelnut spread', 'tree nuts'],
  ['Fish', 'Salmon', 'salmon'],
  ['甲殻類', 'えびフライ', 'shrimp'],
  ['Egg and strawberry', 'Strawberry', 'Egg and strawberry'],
  ['メロン・トマト', 'トマトスープ', 'メロン・トマト'],
  ['トマトアレルギー', 'トマト', 'トマトアレルギー'],
  ['魚介類', 'えび', 'shrimp'],
  ['ナッツ類全般', 'くるみ', 'walnut'],
  ['ナッツ系', 'アーモンド', 'almond'],
  ['Mixed nuts', 'Walnut', 'walnut'],
  ['柑橘類', 'オレンジ', 'orange'],
])('the free-text allergen %s matches %s', (allergen, food, group) => {
  expect(findChildGroups(food, [allergen])).toContain(group);
});

test.each([
  ['マンゴー　メロン', 'マンゴー'],
  ['マンゴーとメロン', 'メロン'],
  ['いちごやトマト', 'いちごジャム'],
  ['とまととめろん', 'トマト'],
  ['卵 と メロン', 'メロン'],
  ['いちごと メロン', '苺'],
  ['キウイ　マンゴー', 'マンゴー'],
  ['kiwi mango', 'Mango purée'],
  ['egg fish', 'Tuna'],
  ['mango.', 'Mango'],
  ['メロン。', 'メロン'],
  ['魚介類', 'しらす'],
  ['Seafood', 'Octopus'],
  ['魚介類全般', 'あじ'],
  ['魚介類', 'カキフライ'],
  ['fish', 'Trout'],
  ['生のトマト', 'トマト'],
  ['メロンなど', 'メロン'],
  ['生姜', '生姜焼き'],
  ['ミニトマト', 'トマトスープ'],
  ['いちご', '苺'],
  ['苺', 'Strawberries'],
  ['パイナップル', 'パイン'],
  ['Pine nuts', 'Pine nut pesto'],
])('the typed allergen %s matches %s', (allergen, food) => {
  expect(findChildGroups(food, [allergen])).toEqual([allergen]);
});

test.each([
  ['Egg white', 'White rice'],
  ['Soy milk', 'Milk'],
  ['Sweet potato', 'Sweet corn'],
  ['Fish eggs', 'Tuna'],
  ['Cashew nuts', 'Peanut butter'],
  ['Kidney beans', 'Green beans'],
  ['やまといも', 'さつまいも'],
  ['さといも', 'じゃがいも'],
  ['卵 と メロン', 'とうふ'],
  ['Eggplant', 'Egg porridge'],
  ['Pea', 'Peach'],
  ['Coconut', 'Almond'],
  ['Peanuts', 'Walnut'],
  ['Shellfish', 'Salmon'],
  ['魚卵', 'さば'],
])('the free-text allergen %s does not match %s', (allergen, food) => {
  expect(findChildGroups(food, [allergen])).toEqual([]);
});

test('each Japanese family name covers its foods also inside a list', () => {
  const unmatchedNames = allergenFamilies.flatMap(({ names, otherFoods }) => {
    const food = otherFoods.en[0] ?? names.en[0];
    return names.ja.filter((name) => findChildGroups(food, [`卵 ${name}など`]).length === 0);
  });
  expect(unmatchedNames).toEqual([]);
});

test('honey raises a caution only below 12 months', () => {
  expect([11, 12].map((ageMonths) => findGroups('Honey', { ageMonths }))).toEqual([['honey'], []]);
});
