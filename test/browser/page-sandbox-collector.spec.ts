import { expect } from '@playwright/test';
import {
  ADD_TRACKER,
  createProbeScript,
  PAGE_URL,
  SIGN_IN_FORM,
  test,
  THIRD_PARTY,
  TRACKER,
} from './sandbox/fixtures';

const SIGN_IN_OBSERVATION = {
  actionUrl: `${THIRD_PARTY}/collect`,
  fields: [{ type: 'password', name: 'secret', id: '', autocomplete: '', placeholder: '' }],
};

test.describe('the collector reports', () => {
  test('a tracker that an inline script adds', async ({ inspectPage }) => {
    const { status, observations } = await inspectPage(`<script>${ADD_TRACKER}</script>`);
    expect([status, observations.resources]).toEqual(['completed', [TRACKER]]);
  });

  const scriptTags = {
    'a first-party script': '<script src="/js/app.js"></script>',
    'a script on a sibling host': '<script src="https://static.news.example/js/app.js"></script>',
    'a script under the page’s base URL': '<base href="/js/"><script src="app.js"></script>',
    'a script with CORS attributes': '<script src="/js/app.js" crossorigin integrity="sha256-AAAA"></script>',
    'a bundled module script': '<script type="module" crossorigin src="/js/app.js"></script>',
    'a script of a page with its own policy': `<meta http-equiv="Content-Security-Policy" content="script-src 'self'"><script src="/js/app.js"></script>`,
    'a script that a late document.write adds': `<script>onload = () => setTimeout(() => document.write('<script src="/js/app.js"><\\/script>'))</script>`,
  };
  for (const [name, html] of Object.entries(scriptTags)) {
    test(`a tracker that is added by ${name}`, async ({ servers, inspectPage }) => {
      servers.firstParty.serve('/js/app.js', ADD_TRACKER);
      const { status, observations } = await inspectPage(html);
      expect(status).toBe('completed');
      expect(observations.resources).toContainEqual(TRACKER);
    });
  }

  test('a tracker on an http page', async ({ servers, inspectPage }) => {
    servers.plainFirstParty.serve('/app.js', ADD_TRACKER);
    const { observations } = await inspectPage('<script src="app.js"></script>', {
      url: 'http://plain.example/',
    });
    expect(observations.resources).toContainEqual(TRACKER);
  });

  test('a tracker that a slow script adds', async ({ servers, inspectPage }) => {
    servers.firstParty.route('/slow.js', (_, response) => setTimeout(() => response.end(ADD_TRACKER), 1000));
    const { observations } = await inspectPage('<script async src="/slow.js"></script>');
    expect(observations.resources).toContainEqual(TRACKER);
  });

  test('a tracker whose snippet first uses cookies and storage', async ({ inspectPage }) => {
    const { observations } = await inspectPage(
      `<script>document.cookie += 'id=1'; localStorage.setItem('id', 1); history.replaceState(null, '', '/a'); ${ADD_TRACKER}</script>`,
    );
    expect(observations.resources).toEqual([TRACKER]);
  });

  const requests = {
    pixel: ['image', `new Image().src = URL_TEXT`],
    beacon: ['connection', `navigator.sendBeacon(URL_TEXT)`],
    fetch: ['connection', `fetch(URL_TEXT)`],
    frame: [
      'frame',
      `document.body.append(Object.assign(document.createElement('iframe'), { src: URL_TEXT }))`,
    ],
  };
  for (const [name, [kind, statement]] of Object.entries(requests)) {
    test(`the full URL of a ${name}`, async ({ inspectPage }) => {
      const url = `${THIRD_PARTY}/${name}?id=1`;
      const { observations } = await inspectPage(
        `<body><script>const URL_TEXT = '${url}'; ${statement}</script>`,
      );
      expect(observations.resources).toContainEqual({ kind, url });
      expect(observations.scriptRedirectUrls).toEqual([]);
    });
  }

  const formPages = {
    'that a script adds': createProbeScript(`document.body.innerHTML = '${SIGN_IN_FORM}'`),
    'that an obfuscated script writes': createProbeScript(`document.write(atob('${btoa(SIGN_IN_FORM)}'))`),
    'in a shadow root': createProbeScript(
      `document.body.attachShadow({ mode: 'open' }).innerHTML = '${SIGN_IN_FORM}'`,
    ),
    'in a declarative shadow root': `<div><template shadowrootmode="open">${SIGN_IN_FORM}</template></div>`,
    'on a page whose element names shadow DOM methods': `<img name="querySelectorAll"><img name="baseURI"><img name="addEventListener">${SIGN_IN_FORM}`,
    'before markup that never ends': `${SIGN_IN_FORM}<plaintext><!--`,
    'after 100 decoy forms':
      Array.from({ length: 100 }, (_, index) => `<form><input name="a${index}"></form>`).join('') +
      SIGN_IN_FORM,
  };
  for (const [name, html] of Object.entries(formPages)) {
    test(`a form ${name}`, async ({ inspectPage }) => {
      const { observations } = await inspectPage(`<body>${html}`);
      expect(observations.forms).toContainEqual(SIGN_IN_OBSERVATION);
    });
  }

  test('fields outside any form with the page’s URL', async ({ inspectPage }) => {
    const { observations } = await inspectPage('<input type="password" name="secret">');
    expect(observations.forms).toEqual([{ ...SIGN_IN_OBSERVATION, actionUrl: PAGE_URL }]);
  });

  test('the title and identity texts that a script sets', async ({ inspectPage }) => {
    const { observations } = await inspectPage(`<body><script>
      document.title = 'Sign in – Bänk';
      document.body.innerHTML = '<meta property="og:site_name" content="Site"><h1>Welcome\\n back</h1><img class="logo" alt="Brand"><img alt="Photo">';
    </script>`);
    expect(observations).toMatchObject({
      title: 'Sign in – Bänk',
      identityTexts: ['Site', 'Welcome back', 'Brand'],
    });
  });

  test('a logo by its file name, and no icon of a button or below a field', async ({ inspectPage }) => {
    const { observations } = await inspectPage(`<img src="/img/bank_logo.4f2a.svg?v=2">
      <button><img src="/google-logo.svg"> Google</button><input type="password"><img src="/facebook-logo.svg">`);
    expect(observations.identityTexts).toEqual(['bank_logo']);
  });

  const target = `${THIRD_PARTY}/landing?id=1`;
  const computedTarget = `atob('${btoa(target)}')`;
  const redirects = [
    ['location, by origin', `location.href = '${target}'`, `${THIRD_PARTY}/`],
    [
      'a delayed location, by origin',
      `setTimeout(() => location.assign('${target}'), 1500)`,
      `${THIRD_PARTY}/`,
    ],
    ['a location with another scheme', `location = 'intent://scan/#Intent;end'`, 'intent://scan/#Intent;end'],
    ['the top window’s location', `top.location = ${computedTarget}`, target],
    ['window.open', `open(${computedTarget}, '_self')`, target],
    [
      'a form',
      `Object.assign(document.createElement('form'), { action: ${computedTarget} }).submit()`,
      target,
    ],
    [
      'a detached link',
      `Object.assign(document.createElement('a'), { href: ${computedTarget} }).click()`,
      target,
    ],
    [
      'a link',
      `document.body.appendChild(Object.assign(document.createElement('a'), { href: ${computedTarget} })).click()`,
      target,
    ],
    [
      'a refresh tag',
      `document.head.append(Object.assign(document.createElement('meta'), { httpEquiv: 'refresh', content: '9; url=' + ${computedTarget} }))`,
      target,
    ],
  ];
  for (const [name, statement, expectedUrl] of redirects) {
    test(`a redirect through ${name}`, async ({ inspectPage }) => {
      const { status, observations } = await inspectPage(`<body><script>${statement}</script>`);
      expect([status, observations.scriptRedirectUrls]).toEqual(['completed', [expectedUrl]]);
    });
  }

  test('no redirect for a popup', async ({ inspectPage }) => {
    const { observations } = await inspectPage(createProbeScript(`open('${target}')`));
    expect(observations).toMatchObject({ title: 'ran', scriptRedirectUrls: [] });
  });

  test('what a page added just before it redirected', async ({ inspectPage }) => {
    const { observations } = await inspectPage(`<script>${ADD_TRACKER} location = '${target}'</script>`);
    expect(observations.resources).toEqual([TRACKER]);
  });

  test('no redirect for a link whose click the page cancels', async ({ inspectPage }) => {
    const { observations } = await inspectPage(
      `<a href="${target}" onclick="return false"></a>${createProbeScript('document.links[0].click()')}`,
    );
    expect(observations).toMatchObject({ title: 'ran', scriptRedirectUrls: [] });
  });
});
