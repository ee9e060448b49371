import type { ScanDetails } from '../../src/core/model/scan';
import type { ParsedUrl } from '../../src/core/url/ParsedUrl';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { insertQueuedScan } from '../../src/services/scan/scanRecords';
import type { TestDevice } from './TestDevice';

export async function startFullScan(device: TestDevice, link: string): Promise<string> {
  const scan = await device.services.scans.startFullScan(normalizeUrl(link) as ParsedUrl, {
    trigger: 'manual',
  });
  return scan.id;
}

export async function waitForScan(device: TestDevice, scanId: string): Promise<ScanDetails> {
  const { scans } = device.services;
  while (scans.getPhase(scanId) !== null) {
    await new Promise<void>((resolve) => {
      const unsubscribe = scans.subscribeToPhases(() => {
        unsubscribe();
        resolve();
      });
    });
  }
  return (await scans.getScanWithChildren(scanId)) as ScanDetails;
}

export async function runFullScan(device: TestDevice, link: string): Promise<ScanDetails> {
  return waitForScan(device, await startFullScan(device, link));
}

export async function queueFollowUp(device: TestDevice, link: string): Promise<string> {
  const { scans, context } = device.services;
  const assessment = await scans.assessUrl(normalizeUrl(link) as ParsedUrl);
  const scan = await context.database.write((session) =>
    insertQueuedScan(session, assessment, { trigger: 'shield' }, context.clock.now()),
  );
  return scan.id;
}

export async function runFollowUp(device: TestDevice, link: string): Promise<ScanDetails> {
  return (await device.services.scans.runFollowUp(await queueFollowUp(device, link))) as ScanDetails;
}

export function findFinding(
  { findings }: ScanDetails,
  ruleId: string,
): ScanDetails['findings'][number] | undefined {
  return findings.find((finding) => finding.ruleId === ruleId);
}
