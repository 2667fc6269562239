import { expect, test, vi } from 'vitest';
import { openStore } from '../../src/store/store';
import { createTestPorts } from '../support/app';

const EXPENSE = {
  id: 'e1',
  date: '2027-03-01',
  category: 'wash',
  amount: 8000,
  litres: null,
  receiptUse: null,
  note: null,
  createdAt: 1,
};

function createFixture() {
  const { database, clock } = createTestPorts();
  return { database, clock, store: openStore(database, clock) };
}

test('a transaction that throws writes nothing and notifies nobody', () => {
  const { store } = createFixture();
  const listener = vi.fn();
  store.changes.subscribe(listener);

  const runFailingTransaction = () =>
    store.runTransaction(() => {
      store.expenses.saveRecord(EXPENSE);
      throw new Error('aborted');
    });

  expect(runFailingTransaction).toThrow('aborted');
  expect(store.expenses.findRecord('e1')).toBeNull();
  expect(listener).not.toHaveBeenCalled();
});

test('a transaction with several writes notifies once', () => {
  const { store } = createFixture();
  const listener = vi.fn();
  store.changes.subscribe(listener);

  store.runTransaction(() => {
    store.expenses.saveRecord(EXPENSE);
    store.expenses.saveRecord({ ...EXPENSE, id: 'e2' });
  });

  expect(listener).toHaveBeenCalledOnce();
});

test('a note that looks like SQL stays text', () => {
  const { store } = createFixture();
  const expense = { ...EXPENSE, note: "'); DROP TABLE expenses; --" };

  store.expenses.saveRecord(expense);

  expect(store.expenses.findRecord('e1')).toEqual(expense);
});

test('a fraction of a centavo is refused', () => {
  const { store } = createFixture();

  expect(() => store.expenses.saveRecord({ ...EXPENSE, amount: 0.5 })).toThrow('INTEGER');
});

test('an edit gets a later stamp even after the clock moved back', () => {
  const { store, database, clock } = createFixture();
  store.expenses.saveRecord(EXPENSE);
  const firstStamp = clock.getEpochMs();

  clock.setWallClock('2020-01-01T00:00');
  store.expenses.saveRecord({ ...EXPENSE, amount: 9000 });

  expect(database.execute('SELECT changedAt FROM expenses')).toEqual([{ changedAt: firstStamp + 1 }]);
});

test('a deletion leaves a tombstone without the content', () => {
  const { store, database, clock } = createFixture();
  store.expenses.saveRecord(EXPENSE);

  store.expenses.deleteRecord('e1');

  expect(database.execute('SELECT * FROM tombstones')).toEqual([
    { tableName: 'expenses', recordKey: 'e1', unit: '2027-03-01', changedAt: clock.getEpochMs() + 1 },
  ]);
});

test('moving a record to another date marks both days as changed', () => {
  const { store, database } = createFixture();
  store.expenses.saveRecord(EXPENSE);
  database.execute('DELETE FROM changedUnits');

  store.expenses.saveRecord({ ...EXPENSE, date: '2027-02-27' });

  expect(database.execute('SELECT unit FROM changedUnits ORDER BY unit')).toEqual([
    { unit: '2027-02-27' },
    { unit: '2027-03-01' },
  ]);
});
