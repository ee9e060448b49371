import { AppState } from 'react-native';
import type { NotificationListenerModule } from '../../../modules/notification-listener';
import type { NetworkMonitor } from '../NetworkMonitor';

/**
 * On Android, JS timers run only in the foreground or during a headless task. Without a task, a scan in the
 * background stops at its next `yieldToEventLoop` and is reported as timed out when the timers resume.
 */
export function requestTasksInBackground(
  listenerModule: NotificationListenerModule,
  networkMonitor: NetworkMonitor,
): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'background') void listenerModule.requestTask();
  });
  // The job queue starts its waiting follow-ups on this event.
  networkMonitor.subscribe(({ isOnline }) => {
    if (isOnline && AppState.currentState === 'background') void listenerModule.requestTask();
  });
}
