/** Defines the substitutes that let ordinary scripts run to their end in a frame with an opaque origin. */
export const COMPATIBILITY_SCRIPT = String.raw`
  function createMemoryStorage() {
    const items = new Map();
    return {
      get length() {
        return items.size;
      },
      key: (index) => [...items.keys()][index] ?? null,
      getItem: (key) => items.get(String(key)) ?? null,
      setItem: (key, value) => void items.set(String(key), String(value)),
      removeItem: (key) => void items.delete(String(key)),
      clear: () => items.clear(),
    };
  }

  // The real APIs throw a SecurityError, which would end most tracker snippets before they add their tags.
  function installEmptyState() {
    Object.defineProperty(document, 'cookie', { get: () => '', set() {}, configurable: true });
    for (const name of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, name, { value: createMemoryStorage(), configurable: true });
    }
    History.prototype.pushState = History.prototype.replaceState = () => {};
  }

  // A module script needs CORS headers here, which a site does not send for its own files. A bundle that
  // has no import or export statement also runs as a classic script.
  function retryAsClassicScript(moduleScript) {
    const script = document.createElement('script');
    script.src = moduleScript.src;
    moduleScript.after(script);
  }
`;
