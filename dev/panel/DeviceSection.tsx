import { useState, type ReactElement } from 'react';
import type { PreviewDevice } from '../preview/PreviewDevice';
import { NETWORK_STATES, type NetworkName } from '../standIns/FakeNetworkMonitor';

export function DeviceSection({ device }: { device: PreviewDevice }): ReactElement {
  const { networkMonitor } = device.standIns;
  const [isLoadingSamples, setIsLoadingSamples] = useState(false);

  function loadSampleData(): void {
    setIsLoadingSamples(true);
    void device.loadSampleData().finally(() => setIsLoadingSamples(false));
  }

  return (
    <section>
      <h2>The phone</h2>
      <div className="controls">
        <select
          aria-label="Network"
          defaultValue={networkMonitor.network}
          onChange={(event) => networkMonitor.setNetwork(event.target.value as NetworkName)}
        >
          {Object.keys(NETWORK_STATES).map((networkName) => (
            <option key={networkName}>{networkName}</option>
          ))}
        </select>
        <label>
          <input
            type="checkbox"
            defaultChecked
            onChange={(event) => device.setListenerConnected(event.target.checked)}
          />{' '}
          Listener connected
        </label>
      </div>
      <div className="controls">
        <button onClick={() => device.setNotificationAccess(false)}>Revoke notification access</button>
        <button onClick={() => device.setAlertPermission('blocked')}>Block alerts</button>
        <button disabled={isLoadingSamples} onClick={loadSampleData}>
          Load sample data
        </button>
        <button onClick={() => window.location.reload()}>Restart the app</button>
      </div>
    </section>
  );
}
