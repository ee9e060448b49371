import { useState, type ReactElement } from 'react';
import type { PreviewDevice } from '../preview/PreviewDevice';
import { SAMPLE_APPS } from '../standIns/FakeAppDirectory';

const IP_LINK_MESSAGE = 'Your parcel is held. Pay the fee at http://203.0.113.7/parcel';
const REPEATED_MESSAGE = 'Your account is locked: https://paypa1-login.example/verify';

export function MessageSection({ device }: { device: PreviewDevice }): ReactElement {
  const [text, setText] = useState('Update your billing details: https://netflix-billing.example/login');
  const [sourceApp, setSourceApp] = useState(SAMPLE_APPS[0]?.packageName);
  const postNotification = (message: string): Promise<void> => device.postNotification(message, sourceApp);

  return (
    <section>
      <h2>Another app</h2>
      <p>Notifications are read once you turn the shield on in the app.</p>
      <textarea
        aria-label="Message text"
        rows={2}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <select
        aria-label="Source app"
        value={sourceApp}
        onChange={(event) => setSourceApp(event.target.value)}
      >
        {SAMPLE_APPS.map(({ packageName, label }) => (
          <option key={packageName} value={packageName}>
            {label}
          </option>
        ))}
      </select>
      <div className="controls">
        <button onClick={() => postNotification(text)}>Post as a notification</button>
        <button onClick={() => device.standIns.sharedTextSource.shareText(text)}>Share to Pretap</button>
        <button onClick={() => postNotification(IP_LINK_MESSAGE)}>Post an IP-host link</button>
        <button onClick={() => Promise.all([REPEATED_MESSAGE, REPEATED_MESSAGE].map(postNotification))}>
          Post the same link twice
        </button>
      </div>
    </section>
  );
}
