import { findBirthDateConflict, findMatchingChild } from '../importPreview';

const FILE_CHILD = { name: 'はな', date: '2025-05-30', age: { months: 3, days: 10 } };

describe('findBirthDateConflict', () => {
  test('returns the date minus the age when the profile differs', () => {
    expect(findBirthDateConflict(FILE_CHILD, { birthDate: '2025-02-21' })).toBe('2025-02-20');
  });

  test.each([
    ['the same birth date', FILE_CHILD, '2025-02-20'],
    ['a month end', { date: '2025-03-01', age: { months: 1, days: 1 } }, '2025-01-31'],
    ['a file without ages', { ...FILE_CHILD, age: null }, '2020-01-01'],
    ['a file without a child', null, '2020-01-01'],
  ])('returns null for %s', (_name, fileChild, birthDate) => {
    expect(findBirthDateConflict(fileChild, { birthDate })).toBeNull();
  });
});

describe('findMatchingChild', () => {
  const twin = { name: 'そら', birthDate: '2025-02-20' };

  test('prefers the name', () => {
    const hana = { ...twin, name: 'はな' };
    expect(findMatchingChild(FILE_CHILD, [twin, hana])).toBe(hana);
  });

  test('falls back to the age', () => {
    expect(findMatchingChild(FILE_CHILD, [{ name: 'Ren', birthDate: '2022-01-01' }, twin])).toBe(
      twin,
    );
  });

  test('does not choose between twins', () => {
    expect(findMatchingChild(FILE_CHILD, [twin, { ...twin, name: 'Ren' }])).toBeUndefined();
  });
});
