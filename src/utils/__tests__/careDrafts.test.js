import { createCareDraft } from '../careDrafts';

test('a sleep drafted just after midnight starts on the chosen date', () => {
  const now = Date.parse('2025-06-10T00:20+09:00');
  expect(
    createCareDraft({ childId: 'hana', type: 'sleep', date: '2025-06-01', now }),
  ).toMatchObject({
    startAt: Date.parse('2025-06-01T00:00+09:00'),
    endAt: Date.parse('2025-06-01T00:20+09:00'),
  });
});
