import { once } from 'node:events';
import { createServer } from 'node:https';
import { generate } from 'selfsigned';
import { createNodeFetch } from '../../../test/server/createNodeFetch';
import { BRAND_SIGN_IN_PAGE } from '../../../test/server/fixturePages';
import { respondWithRedirect } from '../../../test/server/responses';
import {
  findFinding,
  queueFollowUp,
  runFullScan,
  startFullScan,
  waitForScan,
} from '../../../test/support/dynamicScans';
import { listHistoryEvents } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { getDisplayedVerdict } from '../../core/scoring/displayedVerdict';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

function executeSql(sql) {
  return device.services.context.database.write(({ executor }) => executor.executeScript(sql));
}

/** Starts a scan whose first hop redirects to a server that never answers. */
async function startStalledScan() {
  device.server.setRoute('/go', respondWithRedirect('http://203.0.113.7/stalled'));
  const scanId = await startFullScan(device, 'https://site.example/go');
  await waitUntil(() => device.server.requests.length === 2);
  return scanId;
}

test('a running scan shows its hops and its phase', async () => {
  const scanId = await startStalledScan();

  const { scan, hops } = await device.services.scans.getScanWithChildren(scanId);

  expect([scan.status, hops.length]).toEqual(['running', 1]);
  expect(device.services.scans.getPhase(scanId)).toBe('followingRedirects');
  device.services.scans.cancelScan(scanId);
  await waitForScan(device, scanId);
});

test('the phases come in order and end with null', async () => {
  const { scans } = device.services;
  const scanId = await startFullScan(device, 'https://site.example/');
  const phases = [scans.getPhase(scanId)];
  scans.subscribeToPhases(() => phases.push(scans.getPhase(scanId)));

  await waitForScan(device, scanId);

  expect(phases).toEqual(['followingRedirects', 'readingPage', 'runningScripts', null]);
});

test('the history event gets the final verdict', async () => {
  await runFullScan(device, 'https://site.example/brand-sign-in');

  expect(await listHistoryEvents(device)).toMatchObject([{ kind: 'scan', verdict: 'malicious' }]);
});

test('a cancelled scan keeps its hops and its warning', async () => {
  const scanId = await startStalledScan();

  device.services.scans.cancelScan(scanId);
  const { scan, hops } = await waitForScan(device, scanId);

  expect(scan).toMatchObject({ status: 'failed', verdict: 'unknown', errorCode: 'cancelled' });
  expect([getDisplayedVerdict(scan), hops.length]).toEqual(['suspicious', 1]);
});

test('a body that stalls ends at the timeout, and its start is still judged', async () => {
  await device.services.settings.updateSettings({ timeoutSec: 5 });
  device.server.setRoute('/slow', (_request, response) => response.write(BRAND_SIGN_IN_PAGE));

  const { scan } = await runFullScan(device, 'https://site.example/slow');

  expect(scan).toMatchObject({ errorCode: 'timeout', error: 'The site took too long to answer.' });
  expect(getDisplayedVerdict(scan)).toBe('malicious');
});

test('a page that is cut off is not called Safe', async () => {
  device.server.setRoute('/drop', (_request, response) => response.write('<p>', () => response.destroy()));

  const { scan } = await runFullScan(device, 'https://site.example/drop');

  expect(scan).toMatchObject({ verdict: 'unknown', errorCode: 'connection' });
});

test('an unreachable link on an IOC list is still Malicious', async () => {
  await device.services.iocLists.createList('Mine', { type: 'domain', value: 'bad.test', note: '' });
  device.server.setRoute('/reset', (request) => request.socket.destroy());

  const { scan } = await runFullScan(device, 'https://bad.test/reset');

  expect(scan).toMatchObject({ status: 'failed', verdict: 'malicious' });
});

test('offline, the scan fails without a request', async () => {
  device.standIns.networkMonitor.setNetwork('offline');

  const { scan } = await runFullScan(device, 'https://site.example/');

  expect([scan.errorCode, device.requestedUrls]).toEqual(['offline', []]);
});

test('a self-signed certificate fails the scan with a warning', async () => {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'site.example' }]);
  const server = createServer({ key, cert }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await device.dispose();
  device = await TestDevice.create({
    fetch: createNodeFetch(() => `https://127.0.0.1:${server.address().port}`),
  });

  const details = await runFullScan(device, 'https://site.example/');
  server.close();

  expect([details.scan.errorCode, getDisplayedVerdict(details.scan)]).toEqual(['certificate', 'suspicious']);
  expect(findFinding(details, 'certificate-error')).toBeDefined();
});

test('a scan that is deleted while it runs stops and stays deleted', async () => {
  device.server.setRoute('/go', async (request, response) => {
    await executeSql('DELETE FROM scans');
    respondWithRedirect('/landing')(request, response);
  });

  expect(await runFullScan(device, 'https://site.example/go')).toBeNull();
  expect(device.requestedUrls).toHaveLength(1);
});

test('a result that cannot be stored is shown as failed, with its cause and findings', async () => {
  await executeSql(`CREATE TRIGGER fail_hops BEFORE INSERT ON redirect_hops
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);

  const { scan } = await runFullScan(device, 'https://site.example/brand-sign-in');

  expect(scan).toMatchObject({ status: 'failed', error: expect.stringContaining('out of storage') });
  expect(getDisplayedVerdict(scan)).toBe('malicious');
});

describe('recovery', () => {
  test('a scan that process death left running is interrupted and keeps its warning', async () => {
    const scanId = await startStalledScan();
    device.restartProcess();

    await device.services.scans.recoverInterruptedScans();

    const { scan, hops } = await device.services.scans.getScanWithChildren(scanId);
    expect(scan).toMatchObject({ status: 'failed', errorCode: 'interrupted' });
    expect([getDisplayedVerdict(scan), hops.length]).toEqual(['suspicious', 1]);
  });

  test('a queued scan stays queued', async () => {
    const scanId = await queueFollowUp(device, 'https://site.example/');

    await device.services.scans.recoverInterruptedScans();

    expect((await device.services.scans.getScanWithChildren(scanId)).scan.status).toBe('queued');
  });

  test('an interrupted follow-up can run again', async () => {
    const scanId = await queueFollowUp(device, 'https://site.example/');
    await executeSql("UPDATE scans SET status = 'running'");
    await device.services.scans.recoverInterruptedScans();

    const { scan } = await device.services.scans.runFollowUp(scanId);

    expect(scan).toMatchObject({ status: 'done', error: null, errorCode: null });
  });
});
