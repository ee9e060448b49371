import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { openNodeDatabase } from '../../test/support/openNodeDatabase';
import { press, renderApp, scanFromHome, setUpDevice } from '../../test/support/renderApp';
import * as resultSummary from '../core/result/summarizeResult';

const getDevice = setUpDevice();

const DAMAGED_CONTENT = 'This is not a SQLite file. '.repeat(100);

async function setDatabaseVersion(version) {
  const executor = openNodeDatabase(getDevice().databasePath);
  await executor.executeScript(`PRAGMA user_version = ${version}`);
  executor.close();
}

test('a database that cannot open gets a screen, and is not wiped', async () => {
  writeFileSync(getDevice().databasePath, DAMAGED_CONTENT);

  await renderApp(getDevice(), { isOnboarded: false });

  expect(screen.getByText('Pretap can’t open its data')).toBeOnTheScreen();
  expect(readFileSync(getDevice().databasePath, 'utf8')).toBe(DAMAGED_CONTENT);
});

test('a database of a newer version asks for an update', async () => {
  await setDatabaseVersion(999);

  await renderApp(getDevice(), { isOnboarded: false });

  expect(screen.getByText('Pretap needs an update')).toBeOnTheScreen();
});

test('Try again starts the app once the database opens', async () => {
  await setDatabaseVersion(999);
  await renderApp(getDevice(), { isOnboarded: false });
  await setDatabaseVersion(0);

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('after a render error, Reload leads back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(resultSummary, 'summarizeResult').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp(getDevice());
  await scanFromHome('example.com');

  await press('Reload Pretap');

  expect(await screen.findByText('Not sure about a link?')).toBeOnTheScreen();
});
