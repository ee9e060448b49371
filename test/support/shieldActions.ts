import type { Scan } from '../../src/core/model/scan';
import { historyEvents } from '../../src/database/schema/history';
import { scans } from '../../src/database/schema/scans';
import { shieldJobs } from '../../src/database/schema/shield';
import type { TestDevice } from './TestDevice';

export const IP_LINK = 'http://203.0.113.7/landing';

/** Grants access and alerts, starts the process with no UI, and switches the shield on. */
export async function enableShield(device: TestDevice): Promise<void> {
  device.standIns.notificationSource.hasAccess = true;
  device.standIns.alertPresenter.permission = 'granted';
  await device.services.startup.startApp();
  await device.services.shield.setEnabled(true);
}

/** Resolves when the alerts are presented. Follow-ups continue. */
export function postMessage(device: TestDevice, text: string, sourceApp = 'example.messages'): Promise<void> {
  const { notificationSource, clock } = device.standIns;
  return notificationSource.postNotification({ sourceApp, title: 'Sam', text, postedAt: clock.now() });
}

export function listScans(device: TestDevice): Promise<Scan[]> {
  return device.services.context.database.read(({ orm }) => orm.select().from(scans));
}

export function listHistoryEvents(device: TestDevice) {
  return device.services.context.database.read(({ orm }) => orm.select().from(historyEvents));
}

export function listJobs(device: TestDevice) {
  return device.services.context.database.read(({ orm }) => orm.select().from(shieldJobs));
}

export function executeSql(device: TestDevice, sql: string): Promise<void> {
  return device.services.context.database.read(({ executor }) => executor.executeScript(sql));
}

export async function addIocDomain(device: TestDevice, domain: string): Promise<void> {
  await device.services.iocLists.createList(domain, { type: 'domain', value: domain, note: '' });
}
