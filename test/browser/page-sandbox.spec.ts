import { expect } from '@playwright/test';
import {
  createProbeScript,
  PAGE_ORIGIN,
  SIGN_IN_FORM,
  test,
  THIRD_PARTY,
  ADD_TRACKER,
  TRACKER,
} from './sandbox/fixtures';

test.describe('a page cannot', () => {
  const interruptions = {
    dialog: ['alert(1)', 'confirm(1)', 'prompt(1)', 'print()'],
    popup: [
      `open('${THIRD_PARTY}/')`,
      `document.open('${THIRD_PARTY}/', '_blank', '')`,
      `document.getElementById('popup').click()`,
    ],
    download: [`document.getElementById('download').click()`],
    filechooser: [`document.getElementById('file').click()`],
  };
  for (const [eventName, statements] of Object.entries(interruptions)) {
    test(`open a ${eventName}`, async ({ page, inspectPage }) => {
      const events = [];
      page.on(eventName, (event) => events.push(event));
      const { observations } = await inspectPage(`
        <a id="popup" target="_blank" href="${THIRD_PARTY}/"></a>
        <a id="download" download="app.apk" href="data:application/octet-stream,PK"></a>
        <input id="file" type="file">
        ${createProbeScript(...statements)}`);
      expect(observations.title).toBe('ran');
      expect(events).toHaveLength(0);
    });
  }

  const navigations = {
    'its own frame': `location = '${THIRD_PARTY}/'`,
    'to its own site': `location = '${PAGE_ORIGIN}/app.apk'`,
    'the wrapper': `parent.location = '${THIRD_PARTY}/'`,
    'the top window': `top.location = '${THIRD_PARTY}/'`,
    'by submitting a form': `document.forms[0].requestSubmit()`,
  };
  for (const [name, statement] of Object.entries(navigations)) {
    test(`navigate ${name}`, async ({ page, servers, inspectPage }) => {
      const { status, observations } = await inspectPage(
        `<title>ran</title>${SIGN_IN_FORM}${createProbeScript(statement)}`,
      );
      expect([status, observations.title, page.url()]).toEqual(['completed', 'ran', 'about:blank']);
      expect([...servers.firstParty.requests, ...servers.thirdParty.requests]).toEqual([]);
    });
  }

  test('read cookies or storage', async ({ context, inspectPage }) => {
    await context.addCookies([{ name: 'id', value: 'secret', url: PAGE_ORIGIN }]);
    const { observations } = await inspectPage(`<script>
      document.title = [
        () => document.cookie,
        () => localStorage.getItem('id'),
        () => Object.getOwnPropertyDescriptor(Document.prototype, 'cookie').get.call(document),
        () => top.localStorage.getItem('id'),
        () => parent.document,
        () => indexedDB.open('app'),
      ].map((read) => { try { return JSON.stringify(read()); } catch (error) { return error.name; } }).join(' ');
    </script>`);
    expect(observations.title).toBe('"" null SecurityError SecurityError SecurityError SecurityError');
  });

  test('keep storage for the next page', async ({ inspectPage }) => {
    await inspectPage(createProbeScript(`localStorage.setItem('id', 'secret')`, `window.name = 'secret'`));
    const { observations } = await inspectPage(
      `<script>document.title = JSON.stringify([localStorage.getItem('id'), window.name])</script>`,
    );
    expect(observations.title).toBe('[null,""]');
  });

  test('send a cookie of the browser or of an earlier page with a script request', async ({
    context,
    servers,
    inspectPage,
  }) => {
    await context.addCookies([
      { name: 'id', value: 'secret', url: PAGE_ORIGIN, sameSite: 'None', secure: true },
    ]);
    servers.firstParty.route('/app.js', (_, response) =>
      response.writeHead(200, { 'Set-Cookie': 'visited=1; SameSite=None; Secure' }).end(),
    );
    await inspectPage('<script src="/app.js"></script>');
    await inspectPage('<script src="/app.js"></script>');
    expect(servers.firstParty.requests.map(({ headers }) => headers.cookie)).toEqual([undefined, undefined]);
  });

  const breakouts = [
    '</script>',
    '</plaintext>',
    '"></iframe>',
    "'></iframe>",
    '<!--<script>--></script>',
    '");</script>',
  ];
  for (const markup of breakouts) {
    test(`break out of the wrapper with ${markup}`, async ({ inspectPage }) => {
      const { observations } = await inspectPage(
        `${markup}<script>document.title = window === top ? 'wrapper' : 'frame'</script>`,
      );
      expect(observations.title).toBe('frame');
    });
  }

  test('break out of the wrapper with its URL', async ({ inspectPage }) => {
    const { observations } = await inspectPage(`<script>${ADD_TRACKER}</script>`, {
      url: `https://a"onload="b;script-src*.news.example/?"></script><script>`,
    });
    expect(observations.resources).toEqual([TRACKER]);
  });

  test('reach the native message bridge', async ({ inspectPage }) => {
    const { observations } = await inspectPage(`<script>document.title = typeof ReactNativeWebView</script>`);
    expect(observations.title).toBe('undefined');
  });
});

test.describe('in the preview, a page cannot', () => {
  test.use({ embedding: 'preview' });

  test('keep the keyboard focus', async ({ page, inspectPage }) => {
    await page.getByLabel('Link').focus();
    await inspectPage(
      `<input autofocus><dialog><input></dialog>${createProbeScript(
        'window.focus()',
        'parent.focus()',
        `document.querySelector('input').focus()`,
        `document.querySelector('input').select()`,
        `document.querySelector('dialog').showModal()`,
      )}`,
    );
    await expect(page.getByLabel('Link')).toBeFocused({ timeout: 1000 });
  });

  test('reach the app’s own origin', async ({ page, servers, inspectPage }) => {
    const { observations } = await inspectPage(
      `<script src="/proxy"></script>${createProbeScript(`fetch('/proxy')`, `new Image().src = '/proxy'`)}`,
      { url: page.url() },
    );
    expect(observations.title).toBe('ran');
    expect(servers.app.requests).toEqual([]);
  });

  test('read the app’s storage', async ({ page, inspectPage }) => {
    await page.evaluate(() => localStorage.setItem('id', 'secret'));
    const { observations } = await inspectPage(`<script>
      try { document.title = top.localStorage.getItem('id'); } catch (error) { document.title = error.name; }
    </script>`);
    expect(observations.title).toBe('SecurityError');
  });
});
