import { writeFileSync } from 'node:fs';
import { enableShield, IP_LINK, listScans, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';

let device;
let source;
let presenter;
beforeEach(async () => {
  device = await TestDevice.create();
  source = device.standIns.notificationSource;
  presenter = device.standIns.alertPresenter;
});
afterEach(() => device.dispose());

const getOverview = () => device.services.shield.getOverview();
const getState = async () => (await getOverview()).state;
const runBackgroundTask = () => device.services.startup.runBackgroundTask();

function restartWithDamagedDatabase() {
  device.restartProcess();
  writeFileSync(device.databasePath, 'This is not a SQLite file. '.repeat(100));
}

describe('a fresh install', () => {
  beforeEach(() => device.services.startup.startApp());

  test('is off, and the listener reads nothing', async () => {
    expect(await getState()).toBe('off');
    expect(source.filter.enabled).toBe(false);
  });

  test('is unavailable where notifications cannot be read', async () => {
    source.isSupported = false;

    expect(await getState()).toBe('unavailable');
  });

  test('posts no status alert if its database cannot be opened', async () => {
    presenter.permission = 'granted';
    restartWithDamagedDatabase();

    await runBackgroundTask();

    expect(presenter.presentedAlerts).toEqual([]);
  });

  test('switched on without access needs access, also after a restart', async () => {
    await device.services.shield.setEnabled(true);
    device.restartProcess();
    await device.services.startup.startApp();

    expect(await getState()).toBe('needsAccess');
  });
});

describe('a working shield', () => {
  beforeEach(() => enableShield(device));

  test('is on', async () => {
    expect(await getState()).toBe('on');
  });

  test('handles a notification in the background task of a new process, with no UI', async () => {
    device.restartProcess();
    await postMessage(device, IP_LINK);

    await runBackgroundTask();

    expect(presenter.displayedAlerts).toMatchObject([{ title: 'Suspicious link in Messages' }]);
    expect(await listScans(device)).toMatchObject([{ kind: 'static' }, { kind: 'dynamic', status: 'done' }]);
  });

  test('reports blocked alerts', async () => {
    presenter.permission = 'blocked';

    expect(await getState()).toBe('alertsBlocked');
  });

  test('is off after Delete all data', async () => {
    await device.services.backup.deleteAllData();

    expect(await getState()).toBe('off');
    expect(source.filter.enabled).toBe(false);
  });

  test('keeps the count of dropped notifications until it is dismissed', async () => {
    source.droppedCount = 7;
    await runBackgroundTask();
    device.restartProcess();
    await device.services.startup.startApp();
    expect((await getOverview()).incidents.droppedCount).toBe(7);

    await device.services.shield.dismissIncidents();

    expect((await getOverview()).incidents.droppedCount).toBe(0);
  });

  describe('whose database cannot be opened', () => {
    beforeEach(async () => {
      restartWithDamagedDatabase();
      await runBackgroundTask();
    });

    test('posts one status alert from the background, across restarts', async () => {
      device.restartProcess();
      await runBackgroundTask();

      expect(presenter.presentedAlerts).toMatchObject([{ title: 'Pretap’s shield isn’t working' }]);
    });

    test('does not repeat a dismissed status alert for each notification', async () => {
      await presenter.dismissAllAlerts();

      await runBackgroundTask();

      expect(presenter.displayedAlerts).toEqual([]);
    });
  });

  describe('whose access is revoked', () => {
    beforeEach(() => {
      source.hasAccess = false;
    });

    test('switches itself off', async () => {
      expect(await getOverview()).toMatchObject({ state: 'accessRevoked', config: { enabled: false } });
      expect(source.filter.enabled).toBe(false);
    });

    test('posts one status alert from the background, across restarts', async () => {
      await runBackgroundTask();
      device.restartProcess();
      await runBackgroundTask();

      expect(presenter.presentedAlerts).toMatchObject([{ title: 'Pretap’s shield is off', scanId: null }]);
    });

    test('corrects its status alert once it works again', async () => {
      await runBackgroundTask();

      await enableShield(device);

      expect(presenter.displayedAlerts).toMatchObject([
        { title: 'Pretap’s shield is working again', isSilent: true },
      ]);
    });

    test('stays off if access returns without the user switching it on', async () => {
      await getOverview();

      source.hasAccess = true;

      expect(await getState()).toBe('off');
    });
  });

  describe('whose listener is disconnected', () => {
    beforeEach(() => {
      source.isConnected = false;
    });

    test('asks it to reconnect', async () => {
      const requestRebind = jest.spyOn(source, 'requestRebind');

      expect(await getState()).toBe('disconnected');
      expect(requestRebind).toHaveBeenCalled();
    });

    test('posts one status alert from the background', async () => {
      await runBackgroundTask();
      await runBackgroundTask();

      expect(presenter.presentedAlerts).toMatchObject([{ title: 'Pretap’s shield has stopped' }]);
    });

    test('posts no status alert if it reconnects', async () => {
      jest.spyOn(source, 'requestRebind').mockImplementation(() => {
        setTimeout(() => (source.isConnected = true), 50);
      });

      await runBackgroundTask();

      expect(presenter.presentedAlerts).toEqual([]);
    });
  });
});
