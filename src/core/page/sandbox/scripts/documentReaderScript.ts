/**
 * Defines `readDocument`, which reports what the DOM holds now. It reads forms and the document through
 * prototype methods, because a field named "action" or an image named "title" shadows the property.
 */
export const DOCUMENT_READER_SCRIPT = String.raw`
  const IDENTITY_SELECTOR =
    'h1, h2, h3, meta[property="og:site_name"], img[alt*=logo i], img[src*=logo i], img[class*=logo i], img[id*=logo i]';
  const EXECUTABLE_SCRIPT_SELECTOR =
    'script[src]:not([nomodule]):is(:not([type]), [type=""], [type=module], [type$=javascript i])';
  const IGNORED_FIELD_TYPES = ['hidden', 'submit', 'button', 'reset', 'image', 'checkbox', 'radio'];
  const FIELD_ATTRIBUTES = ['type', 'name', 'id', 'autocomplete', 'placeholder'];

  function readIdentityTexts(root) {
    for (const element of queryAll(root, IDENTITY_SELECTOR)) {
      const text = truncateText(element.alt ?? element.content ?? element.textContent);
      if (text) reportEvent({ type: 'identityText', text }, { identityText: LIMITS.maxIdentityTexts });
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
