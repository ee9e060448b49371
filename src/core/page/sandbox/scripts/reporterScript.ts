/** Defines the `report…` functions, which deduplicate, bound and batch the events of sandboxEvents.ts. */
export const REPORTER_SCRIPT = String.raw`
  const stringify = JSON.stringify;
  const getTime = performance.now.bind(performance);
  const channel = new MessageChannel();
  const postToWrapper = channel.port1.postMessage.bind(channel.port1);
  const reportedEvents = new Set();
  const eventCounts = new Map();
  let batch = '';
  let lastActivityTime = getTime();

  function connectToWrapper() {
    parent.postMessage('', '*', [channel.port2]);
  }

  function flushEvents() {
    if (batch) postToWrapper('[' + batch + ']');
    batch = '';
  }

  // quotas maps a counter's name to its maximum. The event is dropped if any of its counters is at the maximum.
  function reportEvent(event, quotas = {}) {
    const json = stringify(event);
    const names = Object.keys(quotas);
    if (reportedEvents.has(json) || names.some((name) => eventCounts.get(name) >= quotas[name])) return;
    reportedEvents.add(json);
    for (const name of names) eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
    if (batch.length + json.length + '[,]'.length > LIMITS.maxMessageLength) flushEvents();
    batch += (batch && ',') + json;
    lastActivityTime = getTime();
  }

  const NativeUrl = URL;
  const getBaseUrl = uncurry(Object.getOwnPropertyDescriptor(Node.prototype, 'baseURI').get);

  function resolveUrl(text) {
    try {
      const url = new NativeUrl(text, getBaseUrl(document));
      // Long user information would push the host past maxUrlLength.
      url.username = url.password = '';
      return url;
    } catch {
      return null;
    }
  }

  const isWebUrl = (url) => url?.protocol === 'http:' || url?.protocol === 'https:';
  const truncateUrl = (url) => url.href.slice(0, LIMITS.maxUrlLength);
  const truncateText = (text) => (text ?? '').replace(/\s+/g, ' ').trim().slice(0, LIMITS.maxTextLength);

  function reportResource(kind, urlText) {
    const url = urlText && resolveUrl(urlText);
    if (!isWebUrl(url)) return;
    reportEvent(
      { type: 'resource', resource: { kind, url: truncateUrl(url) } },
      { [kind]: LIMITS.maxResourcesPerKind, [kind + url.origin]: LIMITS.maxResourcesPerOrigin },
    );
  }

  function reportRedirect(urlText) {
    const url = urlText && !String(urlText).startsWith('#') && resolveUrl(urlText);
    if (!url || ['about:', 'javascript:'].includes(url.protocol)) return;
    reportEvent({ type: 'redirect', url: truncateUrl(url) }, { redirect: LIMITS.maxRedirects });
  }
`;
