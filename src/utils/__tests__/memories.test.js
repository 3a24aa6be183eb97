import { listSuggestedFirsts, listTimelineRows } from '../memories';

describe('listTimelineRows', () => {
  test('lists each month once before its memories, newest first', () => {
    const memories = [
      { id: 'a', date: '2024-06-30' },
      { id: 'b', date: '2025-06-01' },
      { id: 'c', date: '2025-06-09' },
    ];
    const keys = listTimelineRows(memories).map(({ key }) => key);
    expect(keys).toEqual(['2025-06', 'c', 'b', '2024-06', 'a']);
  });

  test('orders the memories of one day the same whatever the input order', () => {
    const memories = ['a', 'b'].map((id) => ({ id, date: '2025-06-01' }));
    expect(listTimelineRows(memories)).toEqual(listTimelineRows([...memories].reverse()));
  });
});

describe('listSuggestedFirsts', () => {
  const getLabels = (key) => [`First ${key}`, `はじめての${key}`];
  const suggest = (ageMonths, texts = []) =>
    listSuggestedFirsts({ ageMonths, memories: texts.map((text) => ({ text })), getLabels });

  test('suggests nothing more than a month ahead of a newborn', () => {
    expect(suggest(0)).toEqual(['bath', 'outing', 'smile', 'coo']);
  });

  test('starts with the firsts nearest to the age', () => {
    expect(suggest(12).slice(0, 3)).toEqual(['shoes', 'birthday', 'steps']);
  });

  test('leaves out a first that a memory mentions in either language', () => {
    expect(suggest(0, ['Her first smile!', 'はじめてのbath'])).toEqual(['outing', 'coo']);
  });
});
