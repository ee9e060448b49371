/**
 * Defines the guards against what no browser policy covers: the native message bridge, WebRTC and resource
 * hints. A new JavaScript realm would have those APIs again, so the guards also keep the page from creating one.
 */
export const GUARD_SCRIPT = String.raw`
  const queryFunctions = {
    document: uncurry(Document.prototype.querySelectorAll),
    fragment: uncurry(DocumentFragment.prototype.querySelectorAll),
  };
  const getAttribute = uncurry(Element.prototype.getAttribute);
  const removeElement = uncurry(Element.prototype.remove);
  const getListItem = uncurry(NodeList.prototype.item);
  const observeMutations = uncurry(MutationObserver.prototype.observe);
  const NativeMutationObserver = MutationObserver;

  function queryAll(root, selector) {
    return (root === document ? queryFunctions.document : queryFunctions.fragment)(root, selector);
  }

  function removeUnsafeApis() {
    // Android and iOS expose the app's message bridge to every frame.
    delete window.ReactNativeWebView;
    delete window.webkit;
    delete window.RTCPeerConnection;
    delete window.webkitRTCPeerConnection;
    // These parse markup without consulting the Trusted Types policy.
    delete window.XSLTProcessor;
    delete Document.parseHTML;
    delete Element.prototype.setHTML;
    delete ShadowRoot.prototype.setHTML;
    // A focused field would take the keyboard from the app.
    window.focus = HTMLElement.prototype.focus = SVGElement.prototype.focus = () => {};
  }

  // The parser joins consecutive writes, so a write must not end in the first part of a filtered name.
  function terminatePartialName(html) {
    const pattern = /(?:^|[\s/"'])(?:s|sh|sha|shad|shado|shadow[a-z]*)$/i;
    return execPattern(pattern, html) ? html + '\0' : html;
  }

  // The frame requires Trusted Types, so every string that becomes markup or code passes through this policy.
  function filterDynamicMarkup() {
    if (!window.trustedTypes) return;
    trustedTypes.createPolicy('default', {
      createHTML: (html, type, sink) =>
        sink === 'Document write' ? terminatePartialName(filterMarkup(html)) : filterMarkup(html),
      // A javascript: URL that evaluates to a string replaces the document, and with it the realm.
      createScript: (code, type, sink) => (sink === 'Location href' ? null : code),
      createScriptURL: (url) => url,
    });
    delete window.trustedTypes;
  }

  // A link element connects as it is inserted, before a mutation observer could remove it.
  function disableResourceHints() {
    const setAttribute = uncurry(Element.prototype.setAttribute);
    const isHint = (value) => /preconnect|prefetch|prerender/i.test(value);
    HTMLLinkElement.prototype.setAttribute = function (name, value) {
      if (!(/^rel$/i.test(name) && isHint(value))) setAttribute(this, name, value);
    };
    Object.defineProperty(HTMLLinkElement.prototype, 'rel', {
      set(value) {
        this.setAttribute('rel', value);
      },
    });
  }

  // The counterpart of the rule in filterMarkup: a lazy frame is removed before it connects.
  function makeCreatedFramesLazy() {
    const createElement = uncurry(Document.prototype.createElement);
    Document.prototype.createElement = function (...values) {
      const element = createElement(this, ...values);
      if (element instanceof HTMLIFrameElement) element.loading = 'lazy';
      return element;
    };
  }

  // frame-src does not apply to srcdoc. An observer runs before a nested frame's document can load.
  function removeNestedFrames(root, onFrame) {
    const observer = new NativeMutationObserver(() => {
      const frames = queryAll(root, 'iframe, frame');
      for (let index = 0; getListItem(frames, index); index++) removeElement(getListItem(frames, index));
      for (let index = 0; getListItem(frames, index); index++) onFrame(getListItem(frames, index));
    });
    observeMutations(observer, root, { __proto__: null, childList: true, subtree: true });
  }

  function installGuards(onFrame, onShadowRoot) {
    removeUnsafeApis();
    filterDynamicMarkup();
    disableResourceHints();
    makeCreatedFramesLazy();
    removeNestedFrames(document, onFrame);

    const attachShadow = uncurry(Element.prototype.attachShadow);
    Element.prototype.attachShadow = function (options) {
      // Cloning the host of a clonable root would create a root that is not observed.
      const root = attachShadow(this, { ...options, clonable: false });
      removeNestedFrames(root, onFrame);
      onShadowRoot(root);
      return root;
    };
  }
`;
