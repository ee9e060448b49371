import { useState, type ReactElement } from 'react';
import type { PreviewDevice } from '../preview/PreviewDevice';
import { AlertShade } from './AlertShade';
import { DeviceSection } from './DeviceSection';
import { MessageSection } from './MessageSection';
import { PANEL_CSS } from './panelStyles';

const SAMPLE_LINKS = [
  ['paypa1-login.example/verify', 'a lookalike'],
  ['start.example/chain', 'three redirects'],
  ['start.example/to-ip', 'ends at an IP address'],
  ['daily.example/news', 'twenty trackers'],
  ['portal.example/brand-sign-in', 'a copied sign-in page'],
  ['feeds.example/feeds/plain.txt', 'an IOC feed'],
];

/** The app in a phone-sized frame, and beside it the controls for everything outside the app. */
export function PreviewPage(): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  return (
    <div className="page">
      <style>{PANEL_CSS}</style>
      <iframe
        className="phone"
        title="Pretap"
        src="/"
        allow="clipboard-read; clipboard-write"
        onLoad={(event) => setDevice(event.currentTarget.contentWindow?.previewDevice)}
      />
      <aside className="panel">
        <h1>Dev panel</h1>
        <p>Stands in for the rest of the phone. None of this ships.</p>
        {device && (
          <>
            <AlertShade device={device} />
            <MessageSection device={device} />
            <DeviceSection device={device} />
          </>
        )}
        <section>
          <h2>Links that the local test server answers</h2>
          {SAMPLE_LINKS.map(([link, description]) => (
            <p key={link}>
              <code>{link}</code> · {description}
            </p>
          ))}
        </section>
      </aside>
    </div>
  );
}
