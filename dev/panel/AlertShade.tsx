import { useSyncExternalStore, type ReactElement } from 'react';
import type { PreviewDevice } from '../preview/PreviewDevice';

export function AlertShade({ device }: { device: PreviewDevice }): ReactElement {
  const { alertPresenter } = device.standIns;
  const alerts = useSyncExternalStore(alertPresenter.changes.subscribe, () => alertPresenter.displayedAlerts);
  return (
    <section>
      <h2>Notification shade</h2>
      {alerts.length === 0 && <p>Pretap’s warnings appear here. Click one to tap it.</p>}
      {alerts.map((alert) => (
        <div key={alert.id} className="alert">
          <button onClick={() => alertPresenter.tapAlert(alert)}>
            <strong>{alert.title}</strong>
            {alert.body}
          </button>
          <button aria-label="Dismiss" onClick={() => alertPresenter.dismissAlert(alert)}>
            ×
          </button>
        </div>
      ))}
    </section>
  );
}
