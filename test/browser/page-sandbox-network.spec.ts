import { expect } from '@playwright/test';
import {
  createProbeScript,
  persistentContextTest,
  test,
  THIRD_PARTY,
  toLiteral,
  TRACKER,
} from './sandbox/fixtures';

test.describe('a third party receives no request', () => {
  test('from markup or scripts', async ({ servers, inspectPage }) => {
    const { observations } = await inspectPage(`
      <meta http-equiv="Content-Security-Policy" content="default-src *; report-uri ${THIRD_PARTY}/report">
      <link rel="stylesheet" href="${THIRD_PARTY}/style.css">
      <link rel="prefetch" href="${THIRD_PARTY}/prefetch"><link rel="preload" as="script" href="${THIRD_PARTY}/preload">
      <script type="speculationrules">{ "prefetch": [{ "urls": ["${THIRD_PARTY}/speculation"] }] }</script>
      <style>@import '${THIRD_PARTY}/import.css'; body { background: url(${THIRD_PARTY}/background) }</style>
      <script src="${THIRD_PARTY}/script.js"></script><img src="${THIRD_PARTY}/pixel">
      <iframe src="${THIRD_PARTY}/frame"></iframe><object data="${THIRD_PARTY}/object"></object>
      <video autoplay src="${THIRD_PARTY}/video"></video>
      ${createProbeScript(
        `fetch('${THIRD_PARTY}/fetch')`,
        `navigator.sendBeacon('${THIRD_PARTY}/beacon')`,
        `new WebSocket('wss://tracker.example/socket')`,
        `new EventSource('${THIRD_PARTY}/events')`,
        `import('${THIRD_PARTY}/module.js')`,
        `new Worker('data:text/javascript,fetch("${THIRD_PARTY}/worker")')`,
        `new FontFace('font', 'url(${THIRD_PARTY}/font)').load()`,
      )}`);
    expect(observations.title).toBe('ran');
    expect(servers.thirdParty.requests).toEqual([]);
  });

  test('when a first-party script redirects to it', async ({ servers, inspectPage }) => {
    servers.firstParty.route('/app.js', (_, response) =>
      response.writeHead(302, { Location: TRACKER.url }).end(),
    );
    await inspectPage('<script src="/app.js"></script>');
    expect(servers.firstParty.requests).toHaveLength(1);
    expect(servers.thirdParty.requests).toEqual([]);
  });

  persistentContextTest(
    'when a first-party script’s Link header names it',
    async ({ servers, inspectPage }) => {
      const hints = ['preconnect', 'prefetch', 'preload; as=script'].map(
        (rel) => `<${TRACKER.url}>; rel=${rel}`,
      );
      servers.firstParty.route('/app.js', (_, response) => response.writeHead(200, { Link: hints }).end());
      await inspectPage('<script src="/app.js"></script>');
      expect(servers.firstParty.requests).toHaveLength(1);
      expect(servers.thirdParty.requests).toEqual([]);
    },
  );

  test('when the page’s base element names it', async ({ servers, inspectPage }) => {
    const { observations } = await inspectPage(`<base href="${THIRD_PARTY}/"><script src="tag.js"></script>`);
    expect(observations.resources).toEqual([TRACKER]);
    expect(servers.thirdParty.requests).toEqual([]);
  });
});

test.describe('a third party receives no connection', () => {
  // A relay-only connection contacts nothing but the given TURN server.
  const createWebRtcProbe = (port) => `
    const connection = new RTCPeerConnection({
      iceTransportPolicy: 'relay',
      iceServers: [{ urls: 'turn:127.0.0.1:${port}?transport=tcp', username: 'a', credential: 'a' }],
    });
    connection.createDataChannel('probe');
    connection.setLocalDescription();`;
  const createSrcdocFrame = (code) => `<iframe srcdoc="<script>${code}</script>"></iframe>`;
  const createShadowTail = (code) => `mode="closed">${createSrcdocFrame(code)}</template></div>`;

  const realms = {
    'the page': (code) => createProbeScript(code),
    'a srcdoc frame': createSrcdocFrame,
    'a srcdoc frame that a script adds': (code) =>
      `<body>${createProbeScript(`document.body.innerHTML = ${toLiteral(createSrcdocFrame(code))}`)}`,
    'a srcdoc frame, with built-in methods replaced': (code) =>
      `<body>${createProbeScript(
        'Element.prototype.remove = Document.prototype.querySelectorAll = NodeList.prototype.item = () => {}',
        `document.body.innerHTML = ${toLiteral(createSrcdocFrame(code))}`,
      )}`,
    'an about:blank frame': (code) =>
      `<body>${createProbeScript(
        `document.body.appendChild(document.createElement('iframe')).contentWindow.eval(${toLiteral(code)})`,
      )}`,
    'a javascript: frame': (code) => `<iframe src="javascript:${encodeURIComponent(code)}"></iframe>`,
    'a document that a javascript: URL creates': (code) =>
      createProbeScript(
        `location = 'javascript:' + JSON.stringify(${toLiteral(`<script>${code}</script>`)})`,
      ),
    'a closed shadow root': (code) =>
      `<body>${createProbeScript(
        `document.body.attachShadow({ mode: 'closed' }).innerHTML = ${toLiteral(createSrcdocFrame(code))}`,
      )}`,
    'a declarative shadow root': (code) => `<div><template shadowroot${createShadowTail(code)}`,
    'a declarative shadow root that is written in two parts': (code) =>
      `<div><script>document.write('<template shadowroot')</script>${createShadowTail(code)}`,
  };
  for (const [name, createHtml] of Object.entries(realms)) {
    test(`by WebRTC from ${name}`, async ({ page, servers, inspectPage }) => {
      const { status } = await inspectPage(createHtml(createWebRtcProbe(servers.thirdParty.port)));
      expect(status).toBe('completed');
      // A replaced document ends the inspection at once, before its script could connect.
      await page.waitForTimeout(500);
      expect(servers.thirdParty.connectionCount).toBe(0);
    });
  }

  const hint = `<link rel="preconnect" href="${THIRD_PARTY}">`;
  const createHintScript = (statement) =>
    createProbeScript(
      `const link = document.createElement('link'); link.href = '${THIRD_PARTY}'; ${statement}; document.head.append(link)`,
    );
  const hints = {
    markup: hint,
    'inserted markup': createProbeScript(
      `document.head.insertAdjacentHTML('beforeend', '<li' + '${hint.slice(3)}')`,
    ),
    'the rel property': createHintScript(`link.rel = 'preconnect'`),
    'the rel attribute': createHintScript(`link.setAttribute('rel', 'preconnect')`),
  };
  for (const [name, html] of Object.entries(hints)) {
    persistentContextTest(`by a preconnect hint in ${name}`, async ({ servers, inspectPage }) => {
      expect((await inspectPage(html)).status).toBe('completed');
      expect(servers.thirdParty.connectionCount).toBe(0);
    });
  }

  const frames = {
    markup: `<iframe loading="eager" src="${THIRD_PARTY}/"></iframe>`,
    'a script': createProbeScript(
      `document.head.append(Object.assign(document.createElement('iframe'), { src: '${THIRD_PARTY}/' }))`,
    ),
  };
  for (const [name, html] of Object.entries(frames)) {
    persistentContextTest(`by a frame from ${name}`, async ({ servers, inspectPage }) => {
      const { observations } = await inspectPage(html);
      expect(observations.resources).toEqual([{ kind: 'frame', url: `${THIRD_PARTY}/` }]);
      expect(servers.thirdParty.connectionCount).toBe(0);
    });
  }

  const controls = { WebRTC: (port) => createProbeScript(createWebRtcProbe(port)), preconnect: () => hint };
  for (const [name, createHtml] of Object.entries(controls)) {
    persistentContextTest(
      `although the ${name} probe connects outside the sandbox`,
      async ({ page, servers }) => {
        servers.thirdParty.reset();
        servers.app.serve('/control', createHtml(servers.thirdParty.port), 'text/html');
        await page.goto(`http://127.0.0.1:${servers.app.port}/control`);
        await expect.poll(() => servers.thirdParty.connectionCount).toBeGreaterThan(0);
      },
    );
  }
});
