import { parseRefreshLocation } from '../../response/parseRefresh';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { parseUrl } from '../../url/parseUrl';
import type { FormField, PageForm, PageObservations, ResourceKind } from '../PageObservations';
import { ResourceSet } from '../ResourceSet';
import {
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
const IGNORED_INPUT_TYPES = ['hidden', 'submit', 'button', 'reset', 'image', 'checkbox', 'radio'];

/** What the HTML alone shows. */
export interface ParsedPage extends Pick<PageObservations, 'title' | 'identityTexts' | 'forms'> {
  resources: ResourceSet;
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
        // A later title is the label of an SVG icon.
        if (!this.tagCounts.has('svg')) this.page.title ||= readText(tag.content);
        return;
      case 'svg':
        this.tagCounts.set('svg', 1);
        return;
      case 'h1':
      case 'h2':
      case 'h3':
        if (this.countTag('heading') <= MAX_IDENTITY_TEXT_COUNT) this.addHeading(tag);
        return;
      case 'style':
        return;
      default:
        if (this.countTag(tag.name) <= MAX_TAGS_PER_NAME) this.addElement(tag, parseAttributes(tag.source));
        else this.page.hasSkippedTags = true;
    }
  }

  private countTag(name: string): number {
    const count = (this.tagCounts.get(name) ?? 0) + 1;
    this.tagCounts.set(name, count);
    return count;
  }

  private addElement({ name, content }: Tag, attributes: Attributes): void {
    switch (name) {
      case 'script':
        if (!isExecutableScriptType(attributes.type)) return;
        if (attributes.src) return this.addResource('script', attributes.src);
        return this.addInlineScript(content.slice(0, MAX_SCRIPT_SAMPLE_LENGTH));
      case 'iframe':
      case 'frame':
        return this.addResource('frame', attributes.src);
      case 'img':
        return this.addImage(attributes);
      case 'form':
        return this.addForm(attributes);
      case 'input':
      case 'textarea':
        return this.addField(attributes);
      case 'meta':
        return this.addMeta(attributes);
      case 'base':
        // Only the first base element with an href counts.
        if (!attributes.href || this.countTag('base[href]') > 1) return;
        this.page.baseUrl = parseUrl(attributes.href, this.url.href)?.href ?? this.url.href;
    }
  }

  private addResource(kind: ResourceKind, reference: string | undefined): void {
    if (reference) this.page.resources.addResource(kind, reference, this.page.baseUrl);
  }

  private addInlineScript(code: string): void {
    const { page } = this;
    for (const url of findLoadedScriptUrls(code)) this.addResource('script', url);
    page.hasObfuscatedScript ||= isObfuscatedScript(code);
    if (!this.isInNoscript) page.redirectLocation ??= findRedirectStubLocation(code);
  }

  private addImage({ src = '', alt = '', id = '', class: className = '' }: Attributes): void {
    // A relative image is the site's own, so it is no tracker.
    if (src.includes('//')) this.addResource('image', src);
    if (alt && /logo/i.test(`${alt} ${id} ${className} ${src}`)) this.addIdentityText(alt);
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
    if (!IGNORED_INPUT_TYPES.includes(field.type)) (this.openForm ?? this.formlessInputs).fields.push(field);
  }

  private addMeta({ 'http-equiv': httpEquiv, property, content = '' }: Attributes): void {
    if (property === 'og:site_name') this.addIdentityText(content);
    // A refresh inside <noscript> leads to a fallback that a phone's browser never shows.
    if (httpEquiv?.toLowerCase() === 'refresh' && !this.isInNoscript) {
      this.page.redirectLocation ??= parseRefreshLocation(content);
    }
  }

  private addHeading({ endIndex }: Tag): void {
    const [source = ''] = this.html.slice(endIndex, endIndex + MAX_TEXT_SOURCE_LENGTH).split(/<\/h[1-6]/i);
    this.addIdentityText(readText(source));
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
