import { parseRefreshLocation } from '../../response/parseRefresh';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { parseUrl } from '../../url/parseUrl';
import type { FormField, PageForm, PageObservations, ResourceKind } from '../PageObservations';
import { ResourceSet } from '../ResourceSet';
import {
  findChatBotUrl,
  findLoadedScriptUrls,
  findRedirectStubLocation,
  isExecutableScriptType,
  isObfuscatedScript,
  MAX_SCRIPT_SAMPLE_LENGTH,
} from './inlineScripts';
import { parseAttributes, parseText, type Attributes } from './parseFragment';
import type { Tag } from './scanTags';

const MAX_TAGS_PER_NAME = 2500;
const MAX_FORM_COUNT = 100;
const MAX_ACTION_LENGTH = 500;
const MAX_IDENTITY_TEXT_COUNT = 20;
const MAX_TEXT_SOURCE_LENGTH = 1000;
const MAX_TEXT_LENGTH = 200;
const MAX_ASSET_COUNT = 20;
/** An image's label is the text before the next of these tags. */
const LABEL_END_PATTERN = /<\/?(?:a|br|button|div|form|h[1-6]|img|input|label|li|p|script|style|td)\b/i;
const IGNORED_INPUT_TYPES = ['hidden', 'submit', 'button', 'reset', 'image', 'checkbox', 'radio'];

/** What the HTML alone shows. */
export interface ParsedPage extends Pick<PageObservations, 'title' | 'identityTexts' | 'forms'> {
  resources: ResourceSet;
  /** The favicons and stylesheets that have an absolute URL. */
  assetUrls: ParsedUrl[];
  /** What relative URLs resolve against: the page's URL or its `<base>`. */
  baseUrl: string;
  /** The unresolved target of a meta refresh or of a script that does nothing but redirect. */
  redirectLocation: string | null;
  hasObfuscatedScript: boolean;
  /** True if the page has more tags of one kind than are read, or parsing was stopped. */
  hasSkippedTags: boolean;
}

/** Builds a `ParsedPage` from a document's tags, taken in order. Everything that it keeps is bounded. */
export class PageCollector {
  readonly page: ParsedPage;
  private readonly tagCounts = new Map<string, number>();
  private readonly formlessInputs: PageForm;
  private openForm: PageForm | null = null;
  private isInNoscript = false;
  private isInSvg = false;
  private hasField = false;

  constructor(
    private readonly html: string,
    private readonly url: ParsedUrl,
  ) {
    this.formlessInputs = { actionUrl: url.href, fields: [] };
    this.page = {
      title: '',
      identityTexts: [],
      forms: [this.formlessInputs],
      resources: new ResourceSet(),
      assetUrls: [],
      baseUrl: url.href,
      redirectLocation: null,
      hasObfuscatedScript: false,
      hasSkippedTags: false,
    };
  }

  addTag(tag: Tag): void {
    switch (tag.name) {
      case 'noscript':
      case '/noscript':
        this.isInNoscript = tag.name === 'noscript';
        return;
      case '/form':
        this.openForm = null;
        return;
      case 'title':
        if (!this.isInSvg) this.page.title ||= readText(tag.content);
        return;
      case 'svg':
      case '/svg':
        this.isInSvg = tag.name === 'svg' && !tag.source.endsWith('/>');
        return;
      case 'h1':
      case 'h2':
      case 'h3':
        if (this.incrementTagCount('heading') <= MAX_IDENTITY_TEXT_COUNT) this.addHeading(tag);
        return;
      case 'style':
        return;
      default:
        if (this.incrementTagCount(tag.name) <= MAX_TAGS_PER_NAME)
          this.addElement(tag, parseAttributes(tag.source));
        else this.page.hasSkippedTags = true;
    }
  }

  private incrementTagCount(name: string): number {
    const count = (this.tagCounts.get(name) ?? 0) + 1;
    this.tagCounts.set(name, count);
    return count;
  }

  private addElement({ name, content, endIndex }: Tag, attributes: Attributes): void {
    switch (name) {
      case 'script':
        if (!isExecutableScriptType(attributes.type)) return;
        if (attributes.src) return this.addResource('script', attributes.src);
        return this.addInlineScript(content.slice(0, MAX_SCRIPT_SAMPLE_LENGTH));
      case 'iframe':
      case 'frame':
        return this.addResource('frame', attributes.src);
      case 'img':
        return this.addImage(attributes, endIndex);
      case 'link':
        return this.addAsset(attributes);
      case 'form':
        return this.addForm(attributes);
      case 'input':
      case 'textarea':
        return this.addField(attributes);
      case 'meta':
        return this.addMeta(attributes);
      case 'base':
        // Only the first base element with an href counts.
        if (!attributes.href || this.incrementTagCount('base[href]') > 1) return;
        this.page.baseUrl = parseUrl(attributes.href, this.url.href)?.href ?? this.url.href;
    }
  }

  private addResource(kind: ResourceKind, reference: string | undefined): void {
    if (reference) this.page.resources.addResource(kind, reference, this.page.baseUrl);
  }

  private addInlineScript(code: string): void {
    const { page } = this;
    for (const url of findLoadedScriptUrls(code)) this.addResource('script', url);
    this.addResource('connection', findChatBotUrl(code));
    page.hasObfuscatedScript ||= isObfuscatedScript(code);
    if (!this.isInNoscript) page.redirectLocation ??= findRedirectStubLocation(code);
  }

  private addImage(
    { src = '', alt = '', id = '', class: className = '' }: Attributes,
    endIndex: number,
  ): void {
    // A relative image is the site's own, so it is no tracker.
    if (src.includes('//')) this.addResource('image', src);
    // An image after a field, or with a label, is a sign-in option, a payment method or a social link.
    if (this.hasField) return;
    const isLogo = this.page.identityTexts.length === 0 || /logo/i.test(`${alt} ${id} ${className} ${src}`);
    if (!isLogo || this.incrementTagCount('logo') > MAX_IDENTITY_TEXT_COUNT) return;
    if (this.readTextUntil(endIndex, LABEL_END_PATTERN)) return;
    this.addIdentityText(/^(?:logo)?$/i.test(alt) ? getFileStem(src) : alt);
  }

  private addAsset({ rel = '', href = '' }: Attributes): void {
    const { assetUrls, baseUrl } = this.page;
    if (!/icon|stylesheet/i.test(rel) || !href.includes('//') || assetUrls.length >= MAX_ASSET_COUNT) return;
    const url = parseUrl(href, baseUrl);
    if (url) assetUrls.push(url);
  }

  private addForm(attributes: Attributes): void {
    // Browsers ignore a form inside a form.
    if (this.openForm) return;
    if (this.page.forms.length > MAX_FORM_COUNT) {
      this.page.hasSkippedTags = true;
      return;
    }
    const action = attributes.action?.trim().slice(0, MAX_ACTION_LENGTH);
    const actionUrl = action ? (parseUrl(action, this.page.baseUrl)?.href ?? action) : this.url.href;
    this.openForm = { actionUrl, fields: [] };
    this.page.forms.push(this.openForm);
  }

  private addField({ type = '', name = '', id = '', autocomplete = '', placeholder = '' }: Attributes): void {
    const field: FormField = { type: type.toLowerCase(), name, id, autocomplete, placeholder };
    if (IGNORED_INPUT_TYPES.includes(field.type)) return;
    this.hasField = true;
    (this.openForm ?? this.formlessInputs).fields.push(field);
  }

  private addMeta({ 'http-equiv': httpEquiv, property, content = '' }: Attributes): void {
    if (property === 'og:site_name') this.addIdentityText(content);
    // A refresh inside <noscript> leads to a fallback that a phone's browser never shows.
    if (httpEquiv?.toLowerCase() === 'refresh' && !this.isInNoscript) {
      this.page.redirectLocation ??= parseRefreshLocation(content);
    }
  }

  private addHeading({ endIndex }: Tag): void {
    this.addIdentityText(this.readTextUntil(endIndex, /<\/h[1-6]/i));
  }

  private readTextUntil(startIndex: number, endPattern: RegExp): string {
    const [source = ''] = this.html
      .slice(startIndex, startIndex + MAX_TEXT_SOURCE_LENGTH)
      .split(endPattern, 1);
    return readText(source);
  }

  private addIdentityText(text: string): void {
    const { identityTexts } = this.page;
    if (text && identityTexts.length < MAX_IDENTITY_TEXT_COUNT)
      identityTexts.push(text.slice(0, MAX_TEXT_LENGTH));
  }
}

function readText(source: string): string {
  return parseText(source.trimStart().slice(0, MAX_TEXT_SOURCE_LENGTH)).slice(0, MAX_TEXT_LENGTH);
}

/** `img/paypal-logo.svg?v=2` gives `paypal-logo`. A data URL gives an empty string. */
function getFileStem(src: string): string {
  return /([\w@-]{1,60})(?:\.\w+)+$/.exec(src.replace(/[?#][^]*/, '').slice(-100))?.[1] ?? '';
}
