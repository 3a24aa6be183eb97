import { applyOperation } from '../operations';

const CHILD = {
  id: 'hana',
  name: 'Hana',
  solidsStarted: false,
  allergens: ['soy'],
  deleted: false,
  updatedAt: 100,
};
const EVENT = {
  id: 'event',
  familyId: 'family',
  loggerId: 'mio',
  type: 'food',
  startAt: Date.parse('2025-06-10T04:00Z'),
  foods: ['Rice'],
  note: 'Private',
  deleted: false,
  updatedAt: 100,
};

function buildEdit(base, fields, updatedAt) {
  const previousFields = Object.fromEntries(Object.keys(fields).map((name) => [name, base[name]]));
  return {
    kind: 'edit',
    collection: base === CHILD ? 'children' : 'careEvents',
    fields,
    previousFields,
    updatedAt,
  };
}

const applyAll = (document, ...operations) => operations.reduce(applyOperation, document);

test('a field that nobody else changed is applied even by an older edit', () => {
  const result = applyAll(
    CHILD,
    buildEdit(CHILD, { name: 'Hanako' }, 900),
    buildEdit(CHILD, { solidsStarted: true }, 200),
  );
  expect(result).toMatchObject({ name: 'Hanako', solidsStarted: true, updatedAt: 901 });
});

test.each([
  ['first', (earlier, later) => [later, earlier]],
  ['last', (earlier, later) => [earlier, later]],
])('of two edits of one field the later wins when it arrives %s', (_order, arrange) => {
  const edits = arrange(
    buildEdit(CHILD, { name: 'Earlier' }, 200),
    buildEdit(CHILD, { name: 'Later' }, 300),
  );
  expect(applyAll(CHILD, ...edits).name).toBe('Later');
});

test('concurrent allergen edits merge as additions and removals', () => {
  const result = applyAll(
    CHILD,
    buildEdit(CHILD, { allergens: ['soy', 'milk'], solidsStarted: true }, 300),
    buildEdit(CHILD, { allergens: ['egg'] }, 200),
  );
  expect(result).toMatchObject({ allergens: ['milk', 'egg'], solidsStarted: true });
});

test('a replayed edit returns the same object', () => {
  const edit = buildEdit(CHILD, { name: 'Hanako', allergens: ['egg'] }, 200);
  const edited = applyOperation(CHILD, edit);
  expect(applyOperation(edited, edit)).toBe(edited);
});

test('a replayed create leaves the document unchanged', () => {
  expect(applyOperation(CHILD, { kind: 'create', fields: { name: 'Old' }, updatedAt: 1 })).toBe(
    CHILD,
  );
});

test('a tombstone keeps the owner and time, and no content', () => {
  expect(
    applyOperation(EVENT, { kind: 'delete', collection: 'careEvents', updatedAt: 50 }),
  ).toEqual({
    id: 'event',
    familyId: 'family',
    loggerId: 'mio',
    startAt: EVENT.startAt,
    deleted: true,
    updatedAt: 101,
  });
});

test('an edit does not revive a deleted record', () => {
  const tombstone = { id: 'event', deleted: true, updatedAt: 150 };
  expect(applyOperation(tombstone, buildEdit(EVENT, { note: 'Edited' }, 200))).toBe(tombstone);
});

test('a move to another month records the former month', () => {
  const edit = buildEdit(EVENT, { startAt: Date.parse('2025-05-31T04:00Z') }, 200);
  expect(applyOperation(EVENT, edit).formerMonths).toEqual(['2025-06']);
});
