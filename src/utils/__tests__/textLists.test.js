import { appendListItems } from '../textLists';

test('splits on English and Japanese commas, and trims', () => {
  expect(appendListItems([], ' Rice, にんじん、豆腐 ,')).toEqual(['Rice', 'にんじん', '豆腐']);
});

test('skips an item that differs only in case or kana', () => {
  expect(appendListItems(['Rice', 'にんじん'], 'rice, ニンジン')).toEqual(['Rice', 'にんじん']);
});
