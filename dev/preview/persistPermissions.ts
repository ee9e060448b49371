import type { AlertPermission } from '../../src/platform/AlertPresenter';
import type { StandIns } from '../standIns/createStandIns';

const ACCESS_KEY = 'hasNotificationAccess';
const PERMISSION_KEY = 'alertPermission';

/** Keeps the simulated system permissions across reloads, as a phone keeps them across restarts. */
export function persistPermissions({ notificationSource, alertPresenter }: StandIns): void {
  notificationSource.hasAccess = localStorage.getItem(ACCESS_KEY) === 'true';
  alertPresenter.permission = (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as AlertPermission;
  window.addEventListener('pagehide', () => {
    localStorage.setItem(ACCESS_KEY, String(notificationSource.hasAccess));
    localStorage.setItem(PERMISSION_KEY, alertPresenter.permission);
  });
}
