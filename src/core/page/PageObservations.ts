export const RESOURCE_KINDS = ['script', 'frame', 'image', 'connection'] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

export interface PageResource {
  kind: ResourceKind;
  /** Absolute. A resource that the sandbox blocked may be known by its origin only. */
  url: string;
}

/** The attributes that show what an input asks for. Absent attributes are empty strings. */
export interface FormField {
  type: string;
  name: string;
  id: string;
  autocomplete: string;
  placeholder: string;
}

/** Inputs outside any `<form>` are reported as one form whose `actionUrl` is the page's URL. */
export interface PageForm {
  /** Absolute. */
  actionUrl: string;
  fields: FormField[];
}

/** What a page contains, as seen by the HTML parser or by the collector in the sandbox. */
export interface PageObservations {
  title: string;
  /** Short texts by which a page says whose it is: h1 to h3, `og:site_name`, and logos' `alt` texts or file names. */
  identityTexts: string[];
  resources: PageResource[];
  forms: PageForm[];
  /** Absolute URLs that the page's scripts tried to navigate to, possibly known by origin only. */
  scriptRedirectUrls: string[];
}
