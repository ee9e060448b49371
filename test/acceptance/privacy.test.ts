import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { NO_HISTORY_FILTER } from '../../src/core/model/history';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { runFullScan } from '../support/dynamicScans';
import { importText } from '../support/iocLists';
import { enableShield, postMessage } from '../support/shieldActions';
import { TestDevice } from '../support/TestDevice';

let device;
let resolvedHosts;
beforeEach(async () => {
  resolvedHosts = [];
  device = await TestDevice.create({
    async resolveHost(hostname) {
      resolvedHosts.push(hostname);
      return ['203.0.113.1'];
    },
  });
});
afterEach(() => device.dispose());

async function scanLinks() {
  const { scans } = device.services;
  await scans.runStaticScan(normalizeUrl('static-only.example/a'), { trigger: 'manual' });
  await scans.runStaticScan(normalizeUrl('shared.example/a'), { trigger: 'share' });
  await runFullScan(device, 'start.example/chain');
  const { scan } = await runFullScan(device, 'daily.example/news');
  await scans.openLink(scan);
}

async function maintainLists() {
  const { iocLists, feeds } = device.services;
  await iocLists.createList('Mine', { type: null, value: 'listed.example', note: '' });
  await importText(device, 'campaign.txt', 'imported.example\n');
  await feeds.addFeed({ url: 'https://unrefreshed.example/feeds/plain.txt', name: '', format: null });
  const { feed } = await feeds.addFeed({
    url: 'https://feeds.example/feeds/plain.txt',
    name: '',
    format: null,
  });
  await feeds.refreshFeed(feed.id);
}

async function receiveMessages() {
  await postMessage(device, 'Lunch? https://harmless.example/menu');
  await postMessage(device, 'Photos: https://bit.ly/3xQ9abc');
  await postMessage(device, 'Prize: https://listed.example/claim');
  await postMessage(device, 'Router: http://192.168.1.1/admin');
  await postMessage(device, 'Parcel: http://203.0.113.7/parcel');
  await device.services.shield.sendTestWarning();
  await device.services.startup.runBackgroundTask();
}

async function reviewAndBackUp() {
  const { history, backup } = device.services;
  await history.listEntries({ ...NO_HISTORY_FILTER, searchText: 'example' }, null, 50);
  await backup.shareExport();
  await backup.deleteAllData();
  await backup.restore(
    await backup.previewRestore(Buffer.from(device.standIns.fileStore.sharedFiles[0].text)),
  );
}

async function restartNextDay() {
  device.standIns.clock.advanceBy(hoursToMilliseconds(24));
  device.restartProcess();
  await device.services.startup.startApp();
  await device.services.startup.runBackgroundTask();
}

test('a whole day’s use contacts only the fully scanned links and the refreshed feed', async () => {
  await enableShield(device);
  await scanLinks();
  await maintainLists();
  await receiveMessages();
  await reviewAndBackUp();
  await restartNextDay();

  const contactedHosts = new Set([
    ...device.requestedUrls.map((url) => new URL(url).hostname),
    ...resolvedHosts,
  ]);
  expect([...contactedHosts].sort()).toEqual([
    '203.0.113.7', // The shield's follow-up.
    'daily.example', // A full scan, without any of its 20 trackers.
    'feeds.example',
    'links.example', // The chain of start.example.
    'shop.example',
    'start.example',
  ]);
});
