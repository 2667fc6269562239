import { expect, test } from 'vitest';
import { createJournalingExecutor, type JournalEntry, replayJournal } from '../../dev/phone/database-journal';
import { createConnection } from '../../src/store/connection';
import { createTestDatabase } from '../support/app';

function createJournaledConnection() {
  const database = createTestDatabase();
  const journal: JournalEntry[] = [];
  const execute = createJournalingExecutor(database, (entry) => journal.push(entry));
  const { runTransaction } = createConnection({ ...database, execute }, () => {});
  runTransaction(() => execute('CREATE TABLE notes (text TEXT NOT NULL)'));
  const insertNote = (text: string | null) => execute('INSERT INTO notes VALUES (?)', [text]);
  return { journal, runTransaction, insertNote };
}

function listReplayedNotes(journal: JournalEntry[]) {
  const database = createTestDatabase();
  replayJournal(database, journal);
  return database.execute('SELECT text FROM notes');
}

test('a replay repeats the commits in order', () => {
  const { journal, runTransaction, insertNote } = createJournaledConnection();

  runTransaction(() => insertNote('first'));
  runTransaction(() => insertNote('second'));

  expect(listReplayedNotes(journal)).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a replay omits a transaction that was rolled back', () => {
  const { journal, runTransaction, insertNote } = createJournaledConnection();

  expect(() => runTransaction(() => ['rolled back', null].map(insertNote))).toThrow('NOT NULL');
  runTransaction(() => insertNote('committed'));

  expect(listReplayedNotes(journal)).toEqual([{ text: 'committed' }]);
});
