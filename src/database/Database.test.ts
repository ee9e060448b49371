import { randomUUID } from 'node:crypto';
import { openNodeDatabase } from '../../test/support/openNodeDatabase';
import { DEFAULT_SETTINGS } from '../core/model/settings';
import { isDiskFullError } from '../services/UserFacingError';
import { Database } from './Database';
import { insertHistoryEvent } from './historyRepository';
import { NewerDatabaseError } from './migrate';
import { getSettings, updateSettings } from './settingsRepository';

let executor;
let database;
beforeEach(() => {
  executor = openNodeDatabase(':memory:');
  database = new Database({ openDatabase: async () => executor, createUuid: randomUUID });
});
afterEach(() => executor.close());

async function writeThenFail(session) {
  await updateSettings(session, { timeoutSec: 5 });
  throw new Error('operation failed');
}

test('a failed write changes nothing', async () => {
  await expect(database.write(writeThenFail)).rejects.toThrow('operation failed');

  expect(await database.read(getSettings)).toEqual(DEFAULT_SETTINGS);
});

test('a failed write does not roll back a concurrent one', async () => {
  await Promise.allSettled([
    database.write(writeThenFail),
    database.write((session) => updateSettings(session, { maxRedirects: 3 })),
  ]);

  expect(await database.read(getSettings)).toEqual({ ...DEFAULT_SETTINGS, maxRedirects: 3 });
});

test('a write notifies subscribers', async () => {
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.write((session) => updateSettings(session, { maxRedirects: 3 }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['foreign_keys', 'secure_delete'])('PRAGMA %s is on', async (pragma) => {
  expect(await database.read((session) => session.executor.executeStatement(`PRAGMA ${pragma}`, []))).toEqual(
    [[1]],
  );
});

test('a database of a newer version is refused', async () => {
  await executor.executeScript('PRAGMA user_version = 999');

  await expect(database.read(getSettings)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('a failed migration leaves the database as it was', async () => {
  await executor.executeScript('CREATE TABLE settings (conflicting TEXT)');

  await expect(database.read(getSettings)).rejects.toThrow('already exists');

  expect(await executor.executeStatement('SELECT name FROM sqlite_master', [])).toEqual([['settings']]);
});

test('a write to a full database is recognized as a full disk', async () => {
  await database.read((session) => session.executor.executeScript('PRAGMA max_page_count = 1'));
  const event = { kind: 'ioc_edit', refId: null, summary: 'x'.repeat(100_000), at: 0 };

  const error = await database
    .write((session) => insertHistoryEvent(session, event))
    .catch((reason) => reason);

  expect(isDiskFullError(error)).toBe(true);
});
