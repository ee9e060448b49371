/** Defines `runPage`, which loads the page in a sandboxed frame and relays the collector's messages to the app. */
export const WRAPPER_SCRIPT = String.raw`
  function sendEvents(events) {
    window.ReactNativeWebView.postMessage(JSON.stringify(events));
  }

  // Only the first base element counts, so ours has to carry the value that the page asks for.
  function findBaseUrl(page) {
    if (!/<base\s/i.test(page.html)) return page.url;
    const base = new DOMParser().parseFromString(filterMarkup(page.html), 'text/html').querySelector('base[href]');
    try {
      return new URL(base?.getAttribute('href') ?? '', page.url).href;
    } catch {
      return page.url;
    }
  }

  function prepareMarkup(html) {
    return (
      filterMarkup(html)
        // The page's own policy would block its scripts here, and a refresh would end the page before it is read.
        .replace(/<meta\s[^<>]*>/gi, (tag) => tag.replace(/http-equiv/gi, 'inert_$&'))
        // Both attributes need CORS headers here, which a site does not send for its own files.
        .replace(/<[s]cript\s[^<>]*>/gi, (tag) => tag.replace(/(\s)(crossorigin|integrity)\b/gi, '$1inert_$2'))
    );
  }

  function buildFrameDocument(page, baseUrl) {
    const createTag = (name, attributes, text = '') => {
      const element = document.createElement(name);
      for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
      element.textContent = text;
      return element.outerHTML;
    };
    const policy = "require-trusted-types-for 'script'; trusted-types default";
    return [
      createTag('meta', { 'http-equiv': 'Content-Security-Policy', content: policy }),
      createTag('meta', { 'http-equiv': 'x-dns-prefetch-control', content: 'off' }),
      createTag('base', { href: baseUrl }),
      // Layout is most of a large page's cost. A script that measures an element still gets it on demand.
      createTag('style', {}, 'body { content-visibility: hidden !important }'),
      createTag('script', { 'data-page-url': page.url }, page.frameScript),
      prepareMarkup(page.html),
    ].join('');
  }

  // Of a blocked navigation the browser reveals the origin, or nothing if the scheme is not http or https.
  // In that case the target is known if the page's source assigns one such literal to location.
  function findRedirectUrl(blockedUri, html) {
    if (/^https?:/.test(blockedUri)) return new URL(blockedUri).href;
    const pattern = /\blocation[.\w]*\s*[=(]\s*["'](?!https?:|about:|javascript:)([a-z][a-z0-9+.-]*:[!#-&(-~]*)/g;
    const urls = new Set([...html.matchAll(pattern)].map((match) => match[1]));
    return urls.size === 1 ? [...urls][0] : null;
  }

  // The collector runs first, so the frame's first message is the collector's. The page never gets the port.
  function relayCollectorMessages(frame) {
    let messageCount = 0;
    window.addEventListener('message', function handleConnection({ source, ports: [port] }) {
      if (source !== frame.contentWindow) return;
      window.removeEventListener('message', handleConnection);
      port.onmessage = ({ data }) => {
        if (++messageCount > LIMITS.maxMessageCount) port.close();
        if (typeof data === 'string' && data.length <= LIMITS.maxMessageLength) {
          window.ReactNativeWebView.postMessage(data);
        }
      };
    });
  }

  function runPage(page) {
    const baseUrl = findBaseUrl(page);
    // The frame falls back to this base URL when document.open() erases its own.
    document.head.append(Object.assign(document.createElement('base'), { href: baseUrl }));

    const frame = document.createElement('iframe');
    frame.setAttribute('sandbox', 'allow-scripts');
    frame.setAttribute('credentialless', '');
    frame.style.cssText = 'width: 390px; height: 844px; border: 0';
    frame.srcdoc = buildFrameDocument(page, baseUrl);

    relayCollectorMessages(frame);
    document.addEventListener('securitypolicyviolation', (event) => {
      if (event.effectiveDirective !== 'frame-src') return;
      const url = findRedirectUrl(event.blockedURI, page.html);
      if (url) sendEvents([{ type: 'redirect', url: url.slice(0, LIMITS.maxUrlLength) }]);
      // A blocked navigation replaces the page, so only messages that are already under way can follow.
      setTimeout(() => sendEvents([{ type: 'done' }]), TIMING.idleTimeMs);
    });
    document.body.append(frame);
  }
`;
