import { nativeSqlite } from '../../../test/phone/nativeModules/nativeSqlite';
import { runInTransaction } from '../../database/runInTransaction';
import { openDeviceDatabase } from './openDeviceDatabase';

let executor;

const insertEvent = (name, time = 0) =>
  executor.executeStatement('INSERT INTO events VALUES (?, ?)', [name, time]);
const listEvents = () => executor.executeStatement('SELECT name, time FROM events ORDER BY name', []);

beforeEach(async () => {
  nativeSqlite.reset();
  executor = await openDeviceDatabase();
  await executor.executeScript('CREATE TABLE events (name TEXT PRIMARY KEY, time INTEGER)');
});

test('returns every row as an array, with millisecond times and nulls intact', async () => {
  await insertEvent('a', 1_799_646_861_123);
  await insertEvent('b', null);
  expect(await listEvents()).toEqual([
    ['a', 1_799_646_861_123],
    ['b', null],
  ]);
});

test('keeps both of two columns with the same name, as a join returns them', async () => {
  expect(await executor.executeStatement('SELECT 1 AS id, 2 AS id', [])).toEqual([[1, 2]]);
});

test('returns no rows for a write', async () => {
  expect(await insertEvent('a')).toEqual([]);
});

test('rolls a failed transaction back', async () => {
  const transaction = runInTransaction(executor, async () => {
    await insertEvent('a');
    await insertEvent('a');
  });
  await expect(transaction).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });
  expect(await listEvents()).toEqual([]);
});

test('finalizes a statement that fails', async () => {
  await insertEvent('a');
  await insertEvent('a').catch(() => undefined);
  expect(nativeSqlite.countOpenStatements()).toBe(0);
});
