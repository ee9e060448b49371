/** Defines `startCollector`, which watches the page's requests and navigations until the page has settled. */
export const COLLECTOR_SCRIPT = String.raw`
  const RESOURCE_KIND_BY_DIRECTIVE = {
    'script-src': 'script',
    'script-src-elem': 'script',
    'worker-src': 'script',
    'frame-src': 'frame',
    'object-src': 'frame',
    'img-src': 'image',
    'connect-src': 'connection',
  };

  const pageUrl = document.currentScript.dataset.pageUrl;
  const startTimer = setTimeout.bind(window);
  const addListener = uncurry(EventTarget.prototype.addEventListener);
  const startTime = getTime();
  const shadowRoots = [];
  const finishedScripts = new WeakSet();
  let isParsed = false;
  let lastTimerDueTime = 0;

  function handleViolation(event) {
    const kind = RESOURCE_KIND_BY_DIRECTIVE[event.effectiveDirective];
    // blockedURI can also be a keyword, such as "data" or "eval".
    if (!event.isTrusted || !kind || !/^(?:http|ws)s?:/.test(event.blockedURI)) return;
    reportResource(kind, event.blockedURI.replace(/^ws/, 'http'));
  }

  function handleScriptEnd({ type, target }) {
    if (!(target instanceof HTMLScriptElement)) return;
    finishedScripts.add(target);
    lastActivityTime = getTime();
    reportResource('script', target.src);
    if (type === 'error' && target.type === 'module' && target.src) retryAsClassicScript(target);
  }

  // Assigning to top.location throws, and Chromium's message holds the full URL.
  function handleError(event) {
    reportRedirect(/navigate the target frame to '(.+)'/.exec(event.message)?.[1]);
  }

  // A navigation of another window is a popup, which a browser blocks without a tap.
  function reportNavigation(url, target) {
    if (/^(?:|_self|_parent|_top)$/i.test(target ?? '')) reportRedirect(url);
  }

  function handleClick(event) {
    const link = event.composedPath().find((node) => node instanceof HTMLAnchorElement);
    if (!link || event.defaultPrevented) return;
    // A blocked navigation would end the page, and would be reported by origin only.
    event.preventDefault();
    reportNavigation(getAttribute(link, 'href'), link.target);
  }

  function handleParsed() {
    isParsed = true;
    collectObservations();
  }

  function collectObservations() {
    readDocument(shadowRoots, pageUrl);
    flushEvents();
  }

  function finishInspection() {
    readDocument(shadowRoots, pageUrl);
    reportEvent({ type: 'done' });
    flushEvents();
  }

  // document.open(), which a late document.write() implies, erases all listeners.
  function attachToDocument() {
    addListener(window, 'securitypolicyviolation', handleViolation, true);
    addListener(window, 'DOMContentLoaded', handleParsed, true);
    addListener(window, 'error', handleError);
    addListener(window, 'click', handleClick);
    addListener(window, 'beforeunload', collectObservations, true);
    addListener(window, 'pagehide', finishInspection, true);
    // A redirect during parsing aborts the parser, which fires only this event.
    addListener(document, 'readystatechange', collectObservations, true);
    addListener(document, 'load', handleScriptEnd, true);
    addListener(document, 'error', handleScriptEnd, true);
  }

  // The sandbox blocks these without an event that names the URL.
  function watchNavigationApis() {
    window.open = (url, target) => {
      reportNavigation(url, target || '_blank');
      return null;
    };
    const click = uncurry(HTMLElement.prototype.click);
    HTMLAnchorElement.prototype.click = function () {
      if (this.isConnected) click(this);
      else reportNavigation(getAttribute(this, 'href'), this.target);
    };
    HTMLFormElement.prototype.submit = function () {
      reportNavigation(getAttribute(this, 'action'), getAttribute(this, 'target'));
    };
  }

  // A delayed redirect is worth waiting for. Shorter timers are mostly polling and animation.
  function watchTimers() {
    for (const name of ['setTimeout', 'setInterval']) {
      const startNativeTimer = window[name].bind(window);
      window[name] = (handler, delayMs, ...values) => {
        const dueTime = getTime() + Number(delayMs);
        if (delayMs >= TIMING.idleTimeMs / 2 && dueTime < startTime + TIMING.maxSettleTimeMs) {
          lastTimerDueTime = Math.max(lastTimerDueTime, dueTime);
        }
        return startNativeTimer(handler, delayMs, ...values);
      };
    }
  }

  function hasSettled() {
    if (!isParsed) return false;
    if (getTime() - startTime >= TIMING.maxSettleTimeMs) return true;
    if (getTime() - Math.max(lastActivityTime, lastTimerDueTime) < TIMING.idleTimeMs) return false;
    return [...queryAll(document, EXECUTABLE_SCRIPT_SELECTOR)].every((script) => finishedScripts.has(script));
  }

  function pollUntilSettled() {
    collectObservations();
    if (hasSettled()) finishInspection();
    else startTimer(pollUntilSettled, TIMING.pollIntervalMs);
  }

  function startCollector() {
    installGuards(
      (frame) => reportResource('frame', getAttribute(frame, 'src')),
      (root) => shadowRoots.push(root),
    );
    installEmptyState();
    connectToWrapper();
    watchNavigationApis();
    watchTimers();
    attachToDocument();
    new MutationObserver(attachToDocument).observe(document, { childList: true });
    document.currentScript.remove();
    startTimer(pollUntilSettled, TIMING.pollIntervalMs);
  }
`;
