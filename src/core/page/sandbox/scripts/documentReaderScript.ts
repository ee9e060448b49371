/**
 * Defines `readDocument`, which reports what the DOM holds now. It reads forms and the document through
 * prototype methods, because a field named "action" or an image named "title" shadows the property.
 */
export const DOCUMENT_READER_SCRIPT = String.raw`
  const IDENTITY_SELECTOR = 'h1, h2, h3, meta[property="og:site_name"], img, input, textarea';
  const EXECUTABLE_SCRIPT_SELECTOR =
    'script[src]:not([nomodule]):is(:not([type]), [type=""], [type=module], [type$=javascript i])';
  const IGNORED_FIELD_TYPES = ['hidden', 'submit', 'button', 'reset', 'image', 'checkbox', 'radio'];
  const FIELD_ATTRIBUTES = ['type', 'name', 'id', 'autocomplete', 'placeholder'];

  // The rules for a logo are those of PageCollector.addImage.
  function readLogoText(image, isFirstText) {
    const src = getAttribute(image, 'src') ?? '';
    const isLogo = isFirstText || /logo/i.test([image.alt, image.id, image.className, src].join(' '));
    const label = image.closest('a, button')?.textContent ?? image.nextSibling?.nodeValue;
    if (!isLogo || label?.trim()) return '';
    if (!/^(?:logo)?$/i.test(image.alt)) return image.alt;
    return /([\w@-]{1,60})(?:\.\w+)+$/.exec(src.replace(/[?#][^]*/, '').slice(-100))?.[1];
  }

  function readIdentityTexts(root) {
    let hasField = false;
    let hasText = false;
    for (const element of queryAll(root, IDENTITY_SELECTOR)) {
      let text = '';
      if (element.matches('input, textarea')) hasField ||= !IGNORED_FIELD_TYPES.includes(element.type);
      else if (!element.matches('img')) text = truncateText(element.content ?? element.textContent);
      else if (!hasField) text = truncateText(readLogoText(element, !hasText));
      if (!text) continue;
      hasText = true;
      reportEvent({ type: 'identityText', text }, { identityText: LIMITS.maxIdentityTexts });
    }
  }

  function describeField(field) {
    const entries = FIELD_ATTRIBUTES.map((name) => [name, truncateText(getAttribute(field, name))]);
    return { ...Object.fromEntries(entries), type: truncateText(field.type) };
  }

  // A field belongs to its form, or to the form around the shadow root that holds it.
  function findOwnerForm(field) {
    let form = field.form;
    for (let host = field.getRootNode().host; !form && host instanceof Element; host = host.getRootNode().host) {
      form = host.closest('form');
    }
    return form;
  }

  function readForms(roots, pageUrl) {
    const fieldsByForm = new Map();
    for (const field of roots.flatMap((root) => [...queryAll(root, 'input, textarea')])) {
      if (IGNORED_FIELD_TYPES.includes(field.type)) continue;
      const form = findOwnerForm(field);
      if (!fieldsByForm.has(form)) fieldsByForm.set(form, []);
      const fields = fieldsByForm.get(form);
      if (fields.length < LIMITS.maxFieldsPerForm) fields.push(describeField(field));
      else if (field.type === 'password') fields[fields.length - 1] = describeField(field);
    }
    for (const [form, fields] of fieldsByForm) {
      const action = form && getAttribute(form, 'action')?.trim();
      const actionUrl = truncateUrl((action && resolveUrl(action)) || resolveUrl(pageUrl));
      // Password forms have their own quota, so that decoy forms cannot displace them.
      const quotaName = fields.some((field) => field.type === 'password') ? 'passwordForm' : 'form';
      reportEvent({ type: 'form', form: { actionUrl, fields } }, { [quotaName]: LIMITS.maxForms / 2 });
    }
  }

  function readRefreshTags() {
    for (const meta of queryAll(document, 'meta[http-equiv=refresh i]')) {
      reportRedirect(/^[\s\d.]+[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i.exec(meta.content)?.[1]);
    }
  }

  function readDocument(shadowRoots, pageUrl) {
    const templates = [...queryAll(document, 'template[inert_shadowrootmode]')];
    const roots = [
      document,
      ...shadowRoots.filter((root) => root.isConnected),
      ...templates.flatMap((template) => template.content ?? []),
    ];
    const title = truncateText(queryAll(document, 'title:not(svg title)')[0]?.textContent);
    if (title) reportEvent({ type: 'title', text: title }, { title: LIMITS.maxIdentityTexts });
    for (const root of roots) {
      readIdentityTexts(root);
      for (const script of queryAll(root, EXECUTABLE_SCRIPT_SELECTOR)) reportResource('script', script.src);
      for (const image of queryAll(root, 'img[src]')) reportResource('image', image.src);
    }
    readForms(roots, pageUrl);
    readRefreshTags();
  }
`;
