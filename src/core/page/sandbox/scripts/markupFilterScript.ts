/**
 * Defines `filterMarkup`, which disables the markup that neither the sandbox attribute nor the policy covers.
 * It matches tag and attribute names, which HTML offers no way to escape.
 */
export const MARKUP_FILTER_SCRIPT = String.raw`
  // The page can replace any built-in method, so the guards call references taken before it runs.
  const uncurry = (method) => Function.prototype.call.bind(method);
  const execPattern = uncurry(RegExp.prototype.exec);
  const sliceText = uncurry(String.prototype.slice);

  function replaceMatches(text, pattern, getReplacement) {
    let result = '';
    let index = 0;
    for (let match = execPattern(pattern, text); match; match = execPattern(pattern, text)) {
      result += sliceText(text, index, match.index) + getReplacement(match[0]);
      index = pattern.lastIndex;
    }
    return result + sliceText(text, index);
  }

  function filterMarkup(html) {
    // A link element can preconnect.
    html = replaceMatches(html, /<link(?=[\s/>])/gi, () => '<meta');
    // Chromium connects to a frame's host before it applies frame-src, unless the frame is lazy.
    html = replaceMatches(html, /<iframe(?=[\s/])/gi, (tag) => tag + ' loading=lazy');
    // A declarative shadow root would hide nested frames from the guard.
    return replaceMatches(html, /shadowrootmode/gi, (name) => 'inert_' + name);
  }
`;
